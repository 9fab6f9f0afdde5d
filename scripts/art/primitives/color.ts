/** Converts `#rrggbb` to red, green and blue values from 0 to 1. */
export const parseColor = (color: string) =>
  [...Buffer.from(color.slice(1), 'hex')].map((byte) => byte / 255);

function mapChannels(color: string, mapChannel: (value: number, channelIndex: number) => number): string {
  const bytes = parseColor(color).map((value, index) => Math.round(255 * mapChannel(value, index)));
  return `#${Buffer.from(bytes).toString('hex')}`;
}

/** Applies a gamma curve and attenuates red the least, so that shadows are saturated and warm instead of gray. */
export const darkenColor = (color: string, amount = 1) =>
  mapChannels(
    color,
    (value, index) => value ** (1 + amount * 0.75) * (1 - amount * (0.18 + index ** 1.4 * 0.06)),
  );

export const lightenColor = (color: string, amount = 1) =>
  mapChannels(color, (value, index) => 1 - (1 - value) ** (1 + amount * (1.15 - index * 0.1)));
