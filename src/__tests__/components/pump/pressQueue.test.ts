import fc from 'fast-check';

import { createPressQueue } from '@/components/pump/keys/pressQueue';

function keypad() {
  const acted = [];
  const key = (name, instant) => ({ instant, act: () => acted.push(name), showHeld: () => {} });
  return { queue: createPressQueue(), acted, key };
}

test('however touches overlap, each key acts once, in the order in which fingers landed', () => {
  const touch = fc.record({ instant: fc.boolean(), slidesOff: fc.boolean(), outlasts: fc.nat(3) });
  fc.assert(
    fc.property(fc.array(touch), (touches) => {
      const { queue, acted, key } = keypad();
      for (let now = 0; now < touches.length + 3; now++) {
        if (touches[now]) queue.land(now, key(now, touches[now].instant));
        touches.forEach(({ outlasts, slidesOff }, finger) => {
          if (finger + outlasts === now) queue.lift(finger, !slidesOff);
        });
      }
      const meant = touches.flatMap((each, finger) =>
        each.instant || !each.slidesOff ? finger : [],
      );
      expect(acted).toEqual(meant);
    }),
  );
});

test('a digit acts as the finger lands, and a finger that is reported twice counts once', () => {
  const { queue, acted, key } = keypad();
  queue.land(0, key('8', true));
  queue.land(0, key('8', true));
  expect(acted).toEqual(['8']);
});

test('a key that leaves the screen under a finger holds up no other', () => {
  const { queue, acted, key } = keypad();
  const soft = key('Stop bolus', false);
  queue.land(0, soft);
  queue.land(1, key('5', true));
  queue.forget(soft);
  expect(acted).toEqual(['5']);
});

test('an abandoned press does nothing when its finger lifts', () => {
  const { queue, acted, key } = keypad();
  queue.land(0, key('CHANNEL OFF', false));
  queue.abandon();
  queue.lift(0, true);
  expect(acted).toEqual([]);
});
