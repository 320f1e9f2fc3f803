import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that shows that it is pressed. */
export function Touchable({ style, role = 'button', ...props }: Props) {
  // iOS has no trait for a tab, so VoiceOver would read it as plain text.
  const platformRole = role === 'tab' && Platform.OS === 'ios' ? 'button' : role;
  return (
    <Pressable role={platformRole} style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.85, transform: [{ scale: 0.97 }] },
});
