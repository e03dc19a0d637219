import { createModelSummary } from '../testing/catalogBuilders';
import { addComparedModel } from './compareStore';

describe('addComparedModel', () => {
  it('refuses a fourth model', () => {
    const results = ['a', 'b', 'c', 'd'].map((id) => addComparedModel(createModelSummary({ id })));
    expect(results).toEqual([true, true, true, false]);
  });
});
