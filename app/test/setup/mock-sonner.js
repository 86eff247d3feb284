// Toasts as plain text, without animation. They stay until pressed, or until the Toaster unmounts.
import { useEffect, useState } from 'react';
import { Pressable, Text } from 'react-native';

let update = () => {};

const without = (all, id) => all.filter((shown) => shown.id !== id);
const show = (title, options) => update((all) => [...without(all, options.id), { title, ...options }]);

export const toast = {
  success: show,
  error: show,
  info: show,
  dismiss: (id) => update((all) => without(all, id)),
};

export function Toaster() {
  const [all, setAll] = useState([]);
  useEffect(() => {
    update = setAll;
  }, []);
  return all.map(({ id, title, description, onPress }) => (
    <Pressable key={id} role="alert" onPress={onPress}>
      <Text>{title}</Text>
      {description ? <Text>{description}</Text> : null}
    </Pressable>
  ));
}
