import { channelNow } from '@/services/debrief/channelNow';

import { playing, running } from '../../support/bedside';
import { builtInScenario } from '../../support/plays';

const start = (id) => playing(builtInScenario(id));

test('with pounds typed as kilograms, 5 mcg/kg/min is really 11', () => {
  expect(channelNow(start('wrong-weight').pump, 'A')).toMatchObject({
    ordered: { dose: 5, unit: 'mcg/kg/min' },
    delivered: { dose: 11, unit: 'mcg/kg/min' },
    standing: 'high',
  });
});

test('a blocked line delivers nothing, even before the pump alarms', () => {
  const bedside = start('pressor-occlusion');
  expect(channelNow(bedside.pump, 'A')).toMatchObject({
    delivered: { dose: 0.1 },
    standing: 'right',
  });
  bedside.send({ type: 'setFault', slot: 'A', fault: 'kink' });
  expect(bedside.channel('A').state).toBe('running');
  expect(channelNow(bedside.pump, 'A')).toMatchObject({ flowMlH: 0, standing: 'none' });
});

test('half the ordered dose is too little', () => {
  const { pump } = start('pressor-occlusion').titrate('A', 0.05);
  expect(channelNow(pump, 'A')).toMatchObject({ delivered: { dose: 0.05 }, standing: 'low' });
});

test('behind a shut secondary clamp, the patient gets saline in place of the antibiotic', () => {
  expect(channelNow(start('antibiotic-piggyback').pump, 'A')).toMatchObject({
    ordered: { segment: 'secondary', dose: 2, unit: 'g' },
    label: { name: { en: 'Sodium chloride 0.9%' } },
    flowMlH: 100,
    delivered: null,
    standing: 'wrongDrug',
  });
});

test('with no order there is only the flow', () => {
  expect(channelNow(running({ rate: 125 }).pump, 'A')).toMatchObject({
    ordered: null,
    flowMlH: 125,
    standing: null,
  });
});
