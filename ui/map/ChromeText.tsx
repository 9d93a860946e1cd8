import type { ReactNode } from 'react';
import { mapScreen } from '../../theme/mapScreen';
import { Text, type TextProps } from '../Text';

/** Text that is always over the map. At the largest system size it would leave no map, so it grows less. */
export function ChromeText(props: TextProps): ReactNode {
  return <Text maxFontSizeMultiplier={mapScreen.chromeTextScale} {...props} />;
}
