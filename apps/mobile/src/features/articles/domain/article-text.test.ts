import { expect, test } from 'vitest';
import { isOpenable, summaryOf } from './article-text';

test.each([
  ['https://example.org/help', true],
  ['HTTPS://example.org', true],
  ['tel:139', true],
  ['tel:+91-40-1234', true],
  ['tel:*123%23', false],
  ['http://example.org', false],
  ['javascript:alert(1)', false],
  ['mailto:desk@example.org', false],
  ['//example.org', false],
  ['/settings', false],
])('a link to %s opens: %s', (url, opens) => {
  expect(isOpenable(url)).toBe(opens);
});

test.each([
  [
    'Ask **at\nonce**, or [call _139_](tel:139).\n\nMore.',
    'Ask at once, or call 139.',
  ],
  ['## Where\n\n- Here\n\nAt the counter.', 'At the counter.'],
  ['| Class | kg |\n| --- | --- |', ''],
])('the summary of %j is %j', (markdown, summary) => {
  expect(summaryOf(markdown)).toBe(summary);
});
