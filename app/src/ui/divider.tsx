import { View } from 'react-native';
import { useTheme } from './theme';

export function Divider({ tone = 'line' }: { tone?: 'line' | 'gold' }) {
  const { colours } = useTheme();
  return <View style={{ height: 1, alignSelf: 'stretch', backgroundColor: colours[tone] }} />;
}
