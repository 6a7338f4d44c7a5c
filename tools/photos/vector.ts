// Lengths are centimetres; +Z is up.
import { clampValue, mixValues } from './math';

export type Vector2 = [number, number];
export type Vector3 = [number, number, number];
/** Row-major 3x3 matrix. */
export type Matrix3 = number[];
export const getLength = (x: number, y: number, z = 0): number => Math.sqrt(x * x + y * y + z * z);
export const scaleVector = (v: Vector3, factor: number): Vector3 => [
  v[0] * factor,
  v[1] * factor,
  v[2] * factor,
];
export const addVectors = (a: Vector3, b: Vector3, factor = 1): Vector3 => [
  a[0] + b[0] * factor,
  a[1] + b[1] * factor,
  a[2] + b[2] * factor,
];
export const normalizeVector = (v: Vector3): Vector3 => scaleVector(v, 1 / (getLength(...v) || 1));
export const getDistance = (a: Vector3, b: Vector3): number =>
  getLength(a[0] - b[0], a[1] - b[1], a[2] - b[2]);
export const crossVectors = (a: Vector3, b: Vector3): Vector3 => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];
export const mixVectors = (a: Vector3, b: Vector3, t: number): Vector3 => [
  mixValues(a[0], b[0], t),
  mixValues(a[1], b[1], t),
  mixValues(a[2], b[2], t),
];
export const transformVector = (m: Matrix3, [x, y, z]: Vector3): Vector3 => [
  m[0] * x + m[1] * y + m[2] * z,
  m[3] * x + m[4] * y + m[5] * z,
  m[6] * x + m[7] * y + m[8] * z,
];

/** Rz(yaw) * Ry(pitch) * Rx(roll) * scale; angles in radians. */
export function createRotation(yaw: number, pitch: number, roll: number, scale = 1): Matrix3 {
  const cy = Math.cos(yaw),
    sy = Math.sin(yaw),
    cp = Math.cos(pitch),
    sp = Math.sin(pitch),
    cr = Math.cos(roll),
    sr = Math.sin(roll);
  return [
    cy * cp,
    cy * sp * sr - sy * cr,
    cy * sp * cr + sy * sr,
    sy * cp,
    sy * sp * sr + cy * cr,
    sy * sp * cr - cy * sr,
    -sp,
    cp * sr,
    cp * cr,
  ].map(value => value * scale);
}
/** Rotation that maps +Z to `direction`. */
export const createAlignment = (direction: Vector3, scale = 1): Matrix3 =>
  createRotation(
    Math.atan2(direction[1], direction[0]),
    Math.acos(clampValue(direction[2], -1, 1)),
    0,
    scale,
  );
export const IDENTITY = createRotation(0, 0, 0);
