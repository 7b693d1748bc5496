const keysByObject = new WeakMap<object, number>();
let lastKey = 0;

/**
 * Returns a number that stands for the immutable `value` in a query key. react-query serializes a key on every
 * render, which blocks the JavaScript thread when `value` holds tens of thousands of ids.
 */
export function getIdentityKey(value: object): number {
  const key = keysByObject.get(value) ?? ++lastKey;
  keysByObject.set(value, key);
  return key;
}
