import fc from 'fast-check';

import fifthBatch from '@/tests/fixtures/chatReports/fifthBatch.json';
import firstBatch from '@/tests/fixtures/chatReports/firstBatch.json';
import fourthBatch from '@/tests/fixtures/chatReports/fourthBatch.json';
import otherMembers from '@/tests/fixtures/chatReports/otherMembers.json';
import secondBatch from '@/tests/fixtures/chatReports/secondBatch.json';
import sixthBatch from '@/tests/fixtures/chatReports/sixthBatch.json';
import thirdBatch from '@/tests/fixtures/chatReports/thirdBatch.json';
import { parseFixtureText, scoreMessage } from '@/tests/support/chatScoring';

import { MAX_CHAT_TEXT_LENGTH } from '.';

/** Formats a report as "<member> <month> <studies> <hours>", with "?" for whatever the preview asks. */
function summarizeReport({ memberId, month, participated, studies, hours, confidence }) {
  const figures = participated ? `${studies} ${hours ?? '-'}` : 'no';
  return `${memberId ?? '?'} ${month ?? '?'} ${confidence === 'certain' ? figures : '?'}`;
}

describe.each(Object.entries({ firstBatch, secondBatch, thirdBatch }))('%s', (_, messages) => {
  test('gives no wrong member or figure', () => {
    expect(messages.filter((message) => scoreMessage(message) === 'wrong')).toEqual([]);
  });

  test('at least nine in ten messages need no correction', () => {
    const exactCount = messages.filter((message) => scoreMessage(message) === 'exact').length;
    expect(exactCount / messages.length).toBeGreaterThanOrEqual(0.9);
  });

  test('prefixed messages read the same when they are pasted together', () => {
    const texts = messages.map(({ text }) => text).filter((text) => text.startsWith('['));
    expect(parseFixtureText(texts.join('\n'))).toEqual(texts.flatMap((text) => parseFixtureText(text)));
  });
});

test.each(Object.entries({ fourthBatch, fifthBatch }))(
  '%s has no wrong result, and nine in ten are exact',
  (_, messages) => {
    const scores = messages.map((message) => scoreMessage(message, otherMembers));
    expect(scores).not.toContain('wrong');
    expect(scores.filter((score) => score === 'exact').length / scores.length).toBeGreaterThanOrEqual(0.9);
  },
);

test('sixthBatch has no wrong result', () => {
  expect(sixthBatch.filter((message) => scoreMessage(message, otherMembers) === 'wrong')).toEqual([]);
});

const FROM_PETER = '[02/10/2026, 09:00:00] Peter Okafor: ';

test.each([
  // Members
  ['Kwame Boateng Sept shared', ['? 2026-09 0 -']],
  ['kwame boateng sept shared', ['? 2026-09 0 -']],
  ['Ama Mensah Sept shared', ['? 2026-09 0 -']],
  ['Sister Chen Sept shared', ['? 2026-09 0 -']],
  ['Mei Chen Wong Sept shared', ['? 2026-09 0 -']],
  ['Ana R. Sept 50 hrs', ['anaReis 2026-09 0 50']],
  ['Tom, I did 10 hours in Sept', ['? 2026-09 0 10']],
  ['Sept 10 hours. Thanks, Tom', ['? 2026-09 0 10']],
  ['Hi Tom Baker, shared in Sept', ['? 2026-09 0 -']],
  ['[02/10/2026, 09:00] John Smith: Sept shared', ['? 2026-09 0 -']],
  ["[02/10/2026, 09:00] Mei's sister: Sept shared", ['? 2026-09 0 -']],
  [`${FROM_PETER}Tom, shared in Sept`, ['? 2026-09 0 -']],
  [`${FROM_PETER}zoe sept shared`, ['? 2026-09 0 -']],
  [`${FROM_PETER}Sept shared, sending this for Zoe`, ['? 2026-09 0 -']],
  [`${FROM_PETER}Her hours for Sept: 50`, ['? 2026-09 0 50']],
  [`${FROM_PETER}April Sept 50 hrs`, ['? 2026-09 0 50']],
  [`${FROM_PETER}I covered the cart for Mei Chen and did 10 hours in Sept`, ['? 2026-09 0 10']],
  [`${FROM_PETER}Shared in Sept with Ana Reis and Mei Chen`, ['peter 2026-09 0 -']],
  [`${FROM_PETER}Shared in Sept with Ana Reis, Mei Chen`, ['peter 2026-09 0 -']],
  [
    `${FROM_PETER}Sept: I shared, and my wife Grace did 50 hours`,
    ['peter 2026-09 0 -', 'grace 2026-09 0 50'],
  ],
  [`${FROM_PETER}Sept\nGrace: 50 hrs\nMe: shared, 1 study`, ['grace 2026-09 0 50', 'peter 2026-09 1 -']],
  ['Peter and Grace both shared in Sept', ['peter 2026-09 0 -', 'grace 2026-09 0 -']],
  ['Peter and Grace 60 hours in Sept', ['peter 2026-09 ?', 'grace 2026-09 ?']],
  ['Mei Chen Sept shared\nZoe Park Sept 30 hrs', ['mei 2026-09 0 -', '? 2026-09 0 30']],
  ['Mei Chen Sept shared\nzoe 2 studies', ['mei 2026-09 0 -', '? ? 2 -']],
  ['Mei Chen Sept shared\n\nSept 30 hours', ['mei 2026-09 0 -', '? 2026-09 0 30']],
  ['Mei Chen Sept shared\nSept 30 hours, 2 studies', ['mei 2026-09 0 -', '? 2026-09 2 30']],
  ['Sept 50 hrs\nAna Reis\nSept 30 hrs\nPriya Nair', ['anaReis 2026-09 0 50', 'priya 2026-09 0 30']],
  ['Sept: Ana Reis 50 hrs, Priya Nair 30 hrs', ['anaReis 2026-09 0 50', 'priya 2026-09 0 30']],
  ['Ana Reis:\nSept 50 hrs\n\nMei Chen:\nSept shared', ['anaReis 2026-09 0 50', 'mei 2026-09 0 -']],
  ['Mei Chen will send hers later\n\nSept 30 hours', ['? 2026-09 0 30']],
  [`${FROM_PETER}Grace and I shared in Sept`, ['peter 2026-09 0 -', 'grace 2026-09 0 -']],
  [`${FROM_PETER}Me and Grace did 60 hours in Sept`, ['peter 2026-09 ?', 'grace 2026-09 ?']],
  [`${FROM_PETER}My wife and I shared in Sept`, ['peter 2026-09 0 -', '? 2026-09 0 -']],
  ['Sept 10 hours, with my love, Tom', ['? 2026-09 0 10']],
  // Follow-up messages
  [`${FROM_PETER}Sept 45 hrs\n${FROM_PETER}Sorry, 1 hour late`, ['peter 2026-09 ?']],
  [`${FROM_PETER}I was away in August\n${FROM_PETER}Shared`, ['peter ? 0 -']],
  [`${FROM_PETER}Thanks 👍`, []],
  [`${FROM_PETER}Sept 45 hrs, 1 study\n${FROM_PETER}Sorry, 54 hours`, ['peter 2026-09 1 54']],
  [`${FROM_PETER}Sept 45 hrs\n${FROM_PETER}54 hours`, ['peter 2026-09 ?']],
  [`${FROM_PETER}Sept 45 hrs\n${FROM_PETER}*54`, ['peter 2026-09 ?']],
  [`${FROM_PETER}Sept 45 hrs\n${FROM_PETER}Sorry, I meant August`, ['peter 2026-09 ?']],
  [`${FROM_PETER}Sept 45 hrs\n${FROM_PETER}Ignore that`, ['peter 2026-09 ?']],
  [`${FROM_PETER}Sept 45 hrs\n${FROM_PETER}Sorry it is late`, ['peter 2026-09 0 45']],
  [
    `${FROM_PETER}Aug 45 hrs\n${FROM_PETER}Sorry, and this month 50 hours`,
    ['peter 2026-08 0 45', 'peter ? 0 50'],
  ],
  [
    `[02/09/2026, 09:00:00] Peter Okafor: Aug shared\n${FROM_PETER}Sorry, 2 studies`,
    ['peter 2026-08 0 -', 'peter ? 2 -'],
  ],
  [`${FROM_PETER}Grace Sept 50 hrs\n${FROM_PETER}1 study`, ['grace 2026-09 0 50', 'peter ? 1 -']],
  [`${FROM_PETER}Sept shared\n${FROM_PETER}Zoe 1 study`, ['peter 2026-09 0 -', '? ? 1 -']],
  [
    `${FROM_PETER}Sept\nMe: 1 study\nGrace: 2 studies\n${FROM_PETER}Sorry, 3 studies`,
    ['peter 2026-09 ?', 'grace 2026-09 ?', 'peter ? 3 -'],
  ],
  // Months
  ['Ana Reis Aug 47 hrs, Sept 53 hrs', ['anaReis 2026-08 0 47', 'anaReis 2026-09 0 53']],
  ['Ana Reis 100 hrs in Aug and Sept', ['anaReis ? ?']],
  ['Ana Reis 3rd Oct: 50 hrs', ['anaReis ? 0 50']],
  ['Ana Reis 3 Oct 2026: 50 hrs', ['anaReis 2026-10 ?']],
  ['Ana Reis December 2026 50 hrs', ['anaReis ? 0 50']],
  ['Ana Reis December 50 hrs', ['anaReis 2025-12 ?']],
  ['Ana Reis 2025-12 50 hrs', ['anaReis 2025-12 0 50']],
  [`${FROM_PETER}Shared. I will aux in October`, ['peter ? 0 -']],
  // Figures
  ['Ana Reis Sept 52 2', ['anaReis 2026-09 ?']],
  ['Ana Reis Aug 47 2\nAna Reis Sept 50 hrs', ['anaReis 2026-08 ?', 'anaReis 2026-09 0 50']],
  ['Ana Reis Sept 50-60 hours', ['anaReis 2026-09 ?']],
  ['Ana Reis Sept 50 hours, 52 hours', ['anaReis 2026-09 ?']],
  ['Ana Reis Sept 2 more hours', ['anaReis 2026-09 ?']],
  ['Ana Reis Sept shared, a few studies', ['anaReis 2026-09 ?']],
  ["Ana Reis Sept: didn't make 50 hours", ['anaReis 2026-09 ?']],
  ['Ana Reis Sept did not share, 2 studies', ['anaReis 2026-09 ?']],
  ['Ana Reis Sept 0 hours', ['anaReis 2026-09 ?']],
  ['Has Mei Chen shared in Sept?', ['mei 2026-09 ?']],
  ['Mei Chen Sept: no report yet', []],
  ['Nothing from Mei Chen for Sept yet', []],
  ['Mei Chen Sept shared: false', ['mei 2026-09 no']],
  ['Ana Reis Sept 40 hours, away 2 weeks', ['anaReis 2026-09 0 40']],
  ['Ana Reis\nSept\nHours\n52\nStudies\n2', ['anaReis 2026-09 2 52']],
  ['Mei Chen Sept\nShared? Yes\nNo. of studies: 2', ['mei 2026-09 2 -']],
  ['Mei Chen Sept\nShared: yes\nStudies: no', ['mei 2026-09 0 -']],
  ['Mei Chen Sept studies: no', ['mei 2026-09 ?']],
  ['Mei Chen Sept\nShared: yes\nHours:\nBible studies: 1', ['mei 2026-09 1 -']],
  ['Mei Chen Sept\n☐ Shared in the ministry', ['mei 2026-09 ?']],
  ['Mei Chen Sept\n[ ] Shared', ['mei 2026-09 ?']],
  ['Mei Chen Sept\nShared:\nStudies:', ['mei 2026-09 ?']],
  ['Mei Chen Sept\nShared:\nStudies: 2', ['mei 2026-09 2 -']],
  ['Shared in Sept:\nMei Chen', ['mei 2026-09 0 -']],
  [`${FROM_PETER}Sept shared, 2 studies stopped`, ['peter 2026-09 ?']],
  [`${FROM_PETER}We went out for dinner in September`, ['peter 2026-09 ?']],
  [`${FROM_PETER}I shared the photos in September`, ['peter 2026-09 ?']],
  [`${FROM_PETER}I shared the good news in September`, ['peter 2026-09 0 -']],
  ['Ana Reis Sept 50h30 2 studies', ['anaReis 2026-09 2 50']],
  ['Ana Reis Sept 61 hrs incl. 10 hrs credit', ['anaReis 2026-09 ?']],
  ['Ana Reis Sept 50 hours including the cart', ['anaReis 2026-09 0 50']],
  [`${FROM_PETER}I didn't get out much in Sept`, ['peter 2026-09 ?']],
  [`${FROM_PETER}I couldn't go out in Sept. I wrote some letters`, ['peter 2026-09 ?']],
  [`${FROM_PETER}I did some letter writing in Sept`, ['peter 2026-09 0 -']],
  [`${FROM_PETER}Sept shared, sat in on 3 studies`, ['peter 2026-09 ?']],
  [`${FROM_PETER}Sept shared, thinking about aux pioneering`, ['peter 2026-09 ?']],
])('reads %j', (text, expectedSummaries) => {
  expect(parseFixtureText(text).map(summarizeReport)).toEqual(expectedSummaries);
});

test('offers both namesakes, and the member whose name is misspelt', () => {
  expect(parseFixtureText('John Smith Sept shared')[0].candidateIds).toEqual(['johnNorth', 'johnSouth']);
  expect(parseFixtureText('Kwami Mensah Sept shared')[0].candidateIds).toEqual(['kwame']);
});

test('refuses text that is empty or exceeds MAX_CHAT_TEXT_LENGTH', () => {
  expect(() => parseFixtureText(' \n')).toThrow(/at least one message/);
  expect(() => parseFixtureText('a'.repeat(MAX_CHAT_TEXT_LENGTH + 1))).toThrow(/500,000 characters/);
});

test('any mix of words gives whole, non-negative figures, and never picks one of two namesakes', () => {
  const words = firstBatch
    .flatMap(({ text }) => text.split(' '))
    .filter((word) => !/north|south/i.test(word));
  const wordArbitrary = fc.oneof(
    fc.constantFrom(...words),
    fc.constantFrom('John Smith', 'John', '\n'),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(fc.array(wordArbitrary, { size: 'medium' }), (textWords) => {
      for (const { memberId, studies, hours, creditHours } of parseFixtureText(
        `shared ${textWords.join(' ')}`,
      )) {
        expect(String(memberId)).not.toMatch(/^john/);
        expect(
          [studies, hours ?? 0, creditHours ?? 0].every((value) => Number.isInteger(value) && value >= 0),
        ).toBe(true);
      }
    }),
    { numRuns: 300 },
  );
});
