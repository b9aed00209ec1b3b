import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';

type QrCodeProps = { value: string; size: number; color: string };

/** Draws the dark modules only: the parent supplies the light background and its margin. */
export function QrCode({ value, size, color }: QrCodeProps) {
  const code = encode(value, { ecc: 'M', border: 0 });
  const squares = code.data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${code.size} ${code.size}`}>
      <Path d={squares.join('')} fill={color} />
    </Svg>
  );
}
