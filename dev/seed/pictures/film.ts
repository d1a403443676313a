import type { PixelSize } from '@glassine/core/previews/sizes';
import { Colour } from './colour';
import { clamp, type Random } from './maths';
import { speck } from './noise';

const CURVE_STEPS = 4096;
const BRIGHTEST = 6;
const VIGNETTE = 0.7;
const GRAIN = 5;

/** Highlights roll off gently, as on film. It is indexed by the square root of the light. */
const TONE_CURVE = Float32Array.from({ length: CURVE_STEPS + 1 }, (_, step) => {
  const light = BRIGHTEST * (step / CURVE_STEPS) ** 2;
  const toned = light / (1 + light ** 2.6) ** (1 / 2.6);
  return 5 + 250 * toned ** (1 / 2.2);
});

const tone = (light: number): number =>
  TONE_CURVE[Math.floor(Math.sqrt(clamp(light / BRIGHTEST)) * CURVE_STEPS)] as number;

/** `x` and `y` run from the middle, rightwards and upwards, and the long edge measures 1. */
type Shader = (colour: Colour, x: number, y: number, index: number) => void;

export type Scene = (film: Film, random: Random) => void;

export class Film {
  readonly width: number;
  readonly height: number;
  /** The size of a pixel in a shader's units. */
  readonly pixel: number;
  private readonly light: Float32Array;

  constructor({ width, height }: PixelSize) {
    this.width = width;
    this.height = height;
    this.pixel = 1 / Math.max(width, height);
    this.light = new Float32Array(width * height * 3);
  }

  xOf(column: number): number {
    return (column - this.width / 2) * this.pixel;
  }

  yOf(row: number): number {
    return (this.height / 2 - row) * this.pixel;
  }

  columnOf(x: number): number {
    return Math.round(clamp(x / this.pixel / this.width + 0.5) * (this.width - 1));
  }

  rowOf(y: number): number {
    return Math.round(clamp(0.5 - y / this.pixel / this.height) * (this.height - 1));
  }

  /** How much of a pixel a shape covers, given how far inside the shape it is. */
  covers(inside: number): number {
    return clamp(0.5 + inside / (1.4 * this.pixel));
  }

  /** Shades from the top down, so that water can `read` what stands above it. */
  expose(shader: Shader): void {
    const colour = new Colour();
    for (let row = 0, index = 0; row < this.height; row++) {
      for (let column = 0; column < this.width; column++, index++) {
        shader(colour, this.xOf(column), this.yOf(row), index);
        this.light[3 * index] = colour.red;
        this.light[3 * index + 1] = colour.green;
        this.light[3 * index + 2] = colour.blue;
      }
    }
  }

  read(colour: Colour, index: number): void {
    colour.red = this.light[3 * index] as number;
    colour.green = this.light[3 * index + 1] as number;
    colour.blue = this.light[3 * index + 2] as number;
  }

  /** sRGB bytes, with a lens's darker corners and a little grain. */
  develop(): Uint8ClampedArray {
    const bytes = new Uint8ClampedArray(this.light.length);
    for (let row = 0, at = 0; row < this.height; row++) {
      const y = this.yOf(row);
      for (let column = 0; column < this.width; column++) {
        const x = this.xOf(column);
        const gain = 1.08 - VIGNETTE * (x * x + y * y);
        const grain = GRAIN * (speck(column, row) - 0.5);
        for (const end = at + 3; at < end; at++) {
          bytes[at] = tone((this.light[at] as number) * gain) + grain;
        }
      }
    }
    return bytes;
  }
}
