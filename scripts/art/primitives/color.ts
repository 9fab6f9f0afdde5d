/** Converts `#rrggbb` to red, green and blue values from 0 to 1. */
export const parseColor = (color: string) =>
  [...Buffer.from(color.slice(1), 'hex')].map((byte) => byte / 255);

function mapChannels(color: string, mapChannel: (value: number, isBlue: boolean) => number): string {
  const bytes = parseColor(color).map((value, index) => Math.round(255 * mapChannel(value, index === 2)));
  return `#${Buffer.from(bytes).toString('hex')}`;
}

/** Uses a gamma curve that is steeper for blue, so that shadows are saturated and warm instead of gray. */
export const darkenColor = (color: string, amount = 1) =>
  mapChannels(color, (value, isBlue) => value ** (1 + amount * 0.75) * (1 - amount * (isBlue ? 0.34 : 0.2)));

export const lightenColor = (color: string, amount = 1) =>
  mapChannels(color, (value, isBlue) => 1 - (1 - value) ** (1 + amount * (isBlue ? 0.9 : 1.1)));
