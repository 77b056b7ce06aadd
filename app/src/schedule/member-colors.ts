/** A member's colour: a ground that text is read on, and a strong edge. */
export interface Paint {
  ground: string;
  edge: string;
}

/** Each hue lies as far as it can from all before it, however large the team grows. */
const GOLDEN_ANGLE = 137.5;
const FIRST_HUES = [212, 145, 275, 42, 182, 328, 88, 8];

/** By the member's place in the team. Unassigned jobs have no place, and are grey. */
export function paintAt(place: number | null, isDark: boolean): Paint {
  const hue = FIRST_HUES[place ?? 0] ?? Math.round(((place ?? 0) * GOLDEN_ANGLE) % 360);
  const color = (saturation: number, lightness: number): string =>
    `hsl(${hue}, ${place === null ? 8 : saturation}%, ${lightness}%)`;
  // Yellows to cyans look lighter than other hues of the same lightness.
  const isBright = hue > 25 && hue < 200;
  return isDark
    ? { ground: color(40, isBright ? 17 : 23), edge: color(65, isBright ? 52 : 68) }
    : {
        ground: color(isBright ? 60 : 80, isBright ? 87 : 92),
        edge: color(70, isBright ? 29 : 46),
      };
}
