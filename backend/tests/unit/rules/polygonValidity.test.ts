import { describe, expect, test } from 'vitest';

import { findPolygonProblem, type Vertex } from '../../../src/rules/polygonValidity.ts';

const parseVertices = (text: string): Vertex[] =>
  text.split(' ').map((pair) => pair.split(',').map(Number) as [number, number]);

describe('findPolygonProblem', () => {
  test.each([
    ['a triangle', '0,0 4,0 0,3'],
    ['a concave polygon', '0,0 4,0 4,4 2,1 0,4'],
    ['a vertex in the middle of a straight side', '0,0 2,0 4,0 4,4'],
  ])('accepts %s', (_name, text) => {
    expect(findPolygonProblem(parseVertices(text))).toBeNull();
  });

  test('names the two edges that cross', () => {
    expect(findPolygonProblem(parseVertices('0,0 4,4 4,0 0,4'))).toEqual({
      code: 'selfIntersecting',
      edgeIndices: [0, 2],
    });
  });

  test.each([
    ['the closing edge crosses another', '0,0 4,0 0,4 4,4'],
    ['a vertex touches another edge', '0,0 4,0 4,4 2,0 0,4'],
    ['an edge doubles back', '0,0 4,0 2,0 2,3'],
  ])('refuses a polygon in which %s', (_name, text) => {
    expect(findPolygonProblem(parseVertices(text))?.code).toBe('selfIntersecting');
  });

  test('refuses fewer than three vertices', () => {
    expect(findPolygonProblem(parseVertices('0,0 1,1'))).toEqual({ code: 'tooFewVertices' });
  });

  test('refuses vertices on one line', () => {
    expect(findPolygonProblem(parseVertices('0,0 1,1 2,2'))).toEqual({ code: 'noArea' });
  });
});
