import { convertDegreesToRadians, convertRadiansToDegrees } from "./angle";
import type { Point } from "./point";

/** An affine transform in SVG order: x' = a·x + c·y + e, y' = b·x + d·y + f. */
export interface Matrix {
  a: number;
  b: number;
  c: number;
  d: number;
  e: number;
  f: number;
}

export const IDENTITY_MATRIX: Matrix = { a: 1, b: 0, c: 0, d: 1, e: 0, f: 0 };

export function createTranslationMatrix(offset: Point): Matrix {
  return { a: 1, b: 0, c: 0, d: 1, e: offset.x, f: offset.y };
}

export function createScaleMatrix(scaleX: number, scaleY: number): Matrix {
  return { a: scaleX, b: 0, c: 0, d: scaleY, e: 0, f: 0 };
}

/** Rotates clockwise on screen about `pivot`. */
export function createRotationMatrix(rotationDeg: number, pivot: Point = { x: 0, y: 0 }): Matrix {
  const rotationRad = convertDegreesToRadians(rotationDeg);
  const cosine = Math.cos(rotationRad);
  const sine = Math.sin(rotationRad);
  return {
    a: cosine,
    b: sine,
    c: -sine,
    d: cosine,
    e: pivot.x - cosine * pivot.x + sine * pivot.y,
    f: pivot.y - sine * pivot.x - cosine * pivot.y,
  };
}

/** Returns the transform that applies `matrices` in the order given. */
export function composeMatrices(...matrices: Matrix[]): Matrix {
  return matrices.reduce((first, second) => ({
    a: second.a * first.a + second.c * first.b,
    b: second.b * first.a + second.d * first.b,
    c: second.a * first.c + second.c * first.d,
    d: second.b * first.c + second.d * first.d,
    e: second.a * first.e + second.c * first.f + second.e,
    f: second.b * first.e + second.d * first.f + second.f,
  }));
}

function computeDeterminant({ a, b, c, d }: Matrix): number {
  return a * d - b * c;
}

export function invertMatrix(matrix: Matrix): Matrix {
  const { a, b, c, d, e, f } = matrix;
  const determinant = computeDeterminant(matrix);
  return {
    a: d / determinant,
    b: -b / determinant,
    c: -c / determinant,
    d: a / determinant,
    e: (c * f - d * e) / determinant,
    f: (b * e - a * f) / determinant,
  };
}

export function transformPoint({ a, b, c, d, e, f }: Matrix, { x, y }: Point): Point {
  return { x: a * x + c * y + e, y: b * x + d * y + f };
}

export function transformPoints(matrix: Matrix, points: readonly Point[]): Point[] {
  return points.map((point) => transformPoint(matrix, point));
}

/** Applies the linear part of `matrix`. Adding 0 turns negative zero into 0. */
export function transformVector({ a, b, c, d }: Matrix, { x, y }: Point): Point {
  return { x: a * x + c * y + 0, y: b * x + d * y + 0 };
}

export function transformDirectionDeg(matrix: Matrix, directionDeg: number): number {
  const directionRad = convertDegreesToRadians(directionDeg);
  const { x, y } = transformVector(matrix, {
    x: Math.cos(directionRad),
    y: Math.sin(directionRad),
  });
  return convertRadiansToDegrees(Math.atan2(y, x));
}

/** Returns the uniform scale factor of a similarity transform. */
export function computeMatrixScale(matrix: Matrix): number {
  return Math.sqrt(Math.abs(computeDeterminant(matrix)));
}

export function isReflection(matrix: Matrix): boolean {
  return computeDeterminant(matrix) < 0;
}
