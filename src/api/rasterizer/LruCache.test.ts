import { LruCache } from './LruCache';

function createCache() {
  const onRemove = jest.fn();
  return { cache: new LruCache<number, string>({ maxWeight: 4, getWeight: text => text.length, onRemove }), onRemove };
}

it('evicts the value that was used least recently', () => {
  const { cache, onRemove } = createCache();
  cache.set(1, 'aa');
  cache.set(2, 'bb');
  cache.get(1);

  cache.set(3, 'cc');

  expect(onRemove.mock.calls).toEqual([['bb']]);
});

it('keeps a new value that alone exceeds maxWeight', () => {
  const { cache } = createCache();
  cache.set(1, 'a');

  cache.set(2, 'bbbbbb');

  expect([cache.get(1), cache.get(2)]).toEqual([undefined, 'bbbbbb']);
});

it('frees the weight of a replaced value', () => {
  const { cache } = createCache();
  cache.set(1, 'aa');
  cache.set(2, 'bb');

  cache.set(2, 'cc');

  expect(cache.get(1)).toBe('aa');
});
