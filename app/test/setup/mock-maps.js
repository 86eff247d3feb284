import { Component } from 'react';
import { Text, View } from 'react-native';

/** Find it by the map's label; `fireEvent.press` it with `{ nativeEvent: { coordinate } }` to drop a pin. */
export default class MapView extends Component {
  animateToRegion() {}

  render() {
    return <View {...this.props} />;
  }
}

export const Marker = ({ title, ...props }) => <Text {...props}>{title}</Text>;
