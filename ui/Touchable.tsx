import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { opacity } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be pressed: a button unless it says otherwise, and dimmed while held or disabled. */
export function Touchable({ style, role = 'button', onPress, ...rest }: TouchableProps): ReactNode {
  // React Native for Web presses only buttons with the space bar, which is how radios and checkboxes are set.
  const spaceBar = (role === 'radio' || role === 'checkbox' || role === 'switch') && {
    onKeyDown(event: { key?: string; preventDefault(): void }) {
      if (event.key !== ' ' || rest.disabled) return;
      event.preventDefault();
      onPress?.();
    },
  };
  return (
    <Pressable
      {...rest}
      {...spaceBar}
      role={role}
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacity.pressed },
        rest.disabled && { opacity: opacity.disabled },
      ]}
    />
  );
}
