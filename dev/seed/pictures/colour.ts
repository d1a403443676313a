/** Linear light. Each step changes the colour in place, since a picture takes millions. */
export class Colour {
  red = 0.5;
  green = 0.5;
  blue = 0.5;

  set(other: Colour, strength = 1): this {
    this.red = other.red * strength;
    this.green = other.green * strength;
    this.blue = other.blue * strength;
    return this;
  }

  add(other: Colour, strength: number): this {
    this.red += other.red * strength;
    this.green += other.green * strength;
    this.blue += other.blue * strength;
    return this;
  }

  mix(other: Colour, share: number): this {
    this.red += (other.red - this.red) * share;
    this.green += (other.green - this.green) * share;
    this.blue += (other.blue - this.blue) * share;
    return this;
  }

  scale(strength: number): this {
    return this.set(this, strength);
  }

  /** What this surface gives back under a main light and a fill. */
  light(key: Colour, keyStrength: number, fill: Colour, fillStrength: number): this {
    this.red *= key.red * keyStrength + fill.red * fillStrength;
    this.green *= key.green * keyStrength + fill.green * fillStrength;
    this.blue *= key.blue * keyStrength + fill.blue * fillStrength;
    return this;
  }
}

export function rgb(hex: number, strength = 1): Colour {
  const channel = (shift: number): number => (((hex >> shift) & 255) / 255) ** 2.2 * strength;
  return Object.assign(new Colour(), { red: channel(16), green: channel(8), blue: channel(0) });
}
