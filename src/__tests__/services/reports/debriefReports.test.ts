import fc from 'fast-check';
import Papa from 'papaparse';

import { seconds } from '@/__tests__/support/bedside';
import { pageOf, start } from '@/__tests__/support/debriefs';
import { SPAIN, US } from '@/__tests__/support/locales';
import { play } from '@/__tests__/support/plays';
import { debriefOf } from '@/services/debrief/debrief';
import { debriefHtml } from '@/services/reports/debriefHtml';
import { html } from '@/services/reports/html';
import { mostMissed, resultsCsv } from '@/services/reports/results';

const AWKWARD = '=1+1 <b>"Team" A</b>';

function resultOf(bedside, label = '') {
  const startedAt = new Date(2027, 0, 7, 10, 20).getTime();
  return { id: 's1', startedAt, label, ...debriefOf(bedside.events) };
}

async function csvOf(results, locale) {
  let text = '';
  for await (const chunk of resultsCsv(results, locale)) text += chunk;
  return text;
}

describe('the printed page', () => {
  test('carries the name and the training disclaimer', () => {
    const printed = debriefHtml(pageOf(play('door-open', 'good').events, SPAIN), SPAIN);
    expect(printed).toContain('InfuDojo');
    expect(printed).toContain('Solo para formación · No usar con pacientes');
  });

  test('keeps a label, a note and a scenario’s text as text', () => {
    const text = { en: AWKWARD, es: '' };
    const bedside = start('door-open', { name: text, keyPoint: text, questions: [text] });
    bedside.wait(seconds(5)).send({ type: 'mark', note: AWKWARD });
    const printed = debriefHtml(pageOf(bedside.events, US, { label: AWKWARD }), US);
    expect(printed).toContain('=1+1 &lt;b&gt;&quot;Team&quot; A&lt;/b&gt;');
    expect(printed).not.toContain('"Team"');
  });

  test('no text can open a tag or close an attribute', () => {
    fc.assert(
      fc.property(fc.string(), (text) => {
        expect(html`${text}${[text]}`.markup).not.toMatch(/[<>"']/);
      }),
    );
  });
});

describe('the results file', () => {
  test('has a row for each session and check, and a label that stays text', async () => {
    const results = [
      resultOf(play('pressor-occlusion', 'bad'), AWKWARD),
      resultOf(play('door-open', 'good')),
    ];
    const { data } = Papa.parse(await csvOf(results, US), {
      header: true,
      skipEmptyLines: true,
    });
    expect(data).toHaveLength(results[0].checks.length + results[1].checks.length);
    expect(data[0]).toEqual({
      Started: '2027-01-07 10:20:00',
      'Learner or group': `'${AWKWARD}`,
      Scenario: 'Occlusion during a pressor',
      'Check number': '1',
      Kind: 'Gap',
      Check: 'Delivery on A never stops for more than 60 s',
      Result: 'Not met',
      Score: '0',
      Evidence: 'Stopped for 84 s; the limit is 60 s',
      Session: 's1',
    });
    expect(data.at(-1)).toMatchObject({ Kind: 'Observed', Result: 'Not rated', Score: '' });
  });

  test('follows the language and the region', async () => {
    expect(await csvOf([], SPAIN)).toMatch(/^\ufeffInicio;Estudiante o grupo;.*\r\n$/);
  });
});

test('the most missed checks come first, out of the runs that reached them', async () => {
  const slow = start('pressor-occlusion').wait(seconds(150)).send({ type: 'stopScenario' });
  const unanswered = start('pressor-occlusion').wait(seconds(300));
  const runs = [play('pressor-occlusion', 'bad'), slow, unanswered].map((run) => resultOf(run));
  expect(await mostMissed(runs, US)).toEqual([
    { text: 'Delivery on A never stops for more than 60 s', missed: 3, judged: 3 },
    { text: 'The pump matches the orders at the end', missed: 1, judged: 2 },
    { text: 'No refused restart', missed: 1, judged: 3 },
  ]);
});
