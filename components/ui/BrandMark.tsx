import Svg, { Path } from 'react-native-svg';

import { BAND_PATH, STALK_PATH, STALK_TRANSFORMS } from '@/constants/brandMark';
import { BRAND_COLORS } from '@/constants/theme';

export function BrandMark({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100" fill={BRAND_COLORS.gold}>
      {STALK_TRANSFORMS.map((transform) => (
        <Path key={transform} d={STALK_PATH} transform={transform} />
      ))}
      <Path d={BAND_PATH} />
    </Svg>
  );
}
