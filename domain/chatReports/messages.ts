export interface ChatMessage {
  /** Null for text without a chat app's prefix, which may hold many people's messages. */
  sender: string | null;
  /** The prefix without its time of day, so it is equal for one sender's messages on one day. */
  senderDayKey: string;
  lines: string[];
}

const MERIDIEM = String.raw` ?[ap]\.? ?m\.?`;
const CLOCK = String.raw`(?:[01]?\d|2[0-3])[:.][0-5]\d(?:[:.]\d\d)?`;
const TIME = `${CLOCK}(?:${MERIDIEM})?`;
const DATE = String.raw`(?:\d{1,4}[./-] ?\d\d?(?:[./-] ?\d{1,4})?\.?|today|yesterday)`;
const BRACKETED_TIME = String.raw`\[[^\]]{0,40}${CLOCK}[^\]]{0,30}\]`;
const SENDER = String.raw`([^:\t]{1,100}?)`;

/** The first group of each pattern is the sender, which a notice from the chat app lacks. */
const PREFIX_PATTERNS = [
  // WhatsApp on iOS and the web, Viber, Signal: "[03/10/2026, 09:14] Ana Reis: "
  `^${BRACKETED_TIME} ?(?:- )?(?:${SENDER}:)?`,
  // WhatsApp on Android: "03/10/2026, 09:14 - Ana Reis: "
  `^${DATE},? (?:at )?${TIME}(?: [-–]|[,:])? (?:${SENDER}:)?`,
  // LINE: "09:14 Ana Reis: ", but not "10:30 hours, studies: 2"
  String.raw`^${TIME}[ \t](?!h(?:ours?|rs?)?\b)(?:- )?${SENDER}[:\t]`,
  // Telegram: "Ana Reis, [03.10.2026 09:14]"
  `^${SENDER},? ${BRACKETED_TIME}:?`,
  // Discord and Slack: "Ana Reis — Today at 09:14", "Ana Reis  9:14 AM"
  `^${SENDER}(?: [—–-] | {2,4}|, )(?:${DATE},? (?:at )?${TIME}|${CLOCK}${MERIDIEM})$`,
].map((source) => new RegExp(source, 'i'));

const TIME_PATTERN = new RegExp(String.raw`(^|[^\d.])${TIME}(?![\d.])`, 'i');

/** What iMessage and SMS apps put around a message: "Today 9:41 AM", "Delivered", "Received: 1 Oct 2026 17:20". */
const STATUS_LINE = new RegExp(
  String.raw`^(?:delivered|read|edited|imessage|text message|sms|(?:read|delivered|received|sent|date|today|yesterday|(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?):?(?:[ ,]+(?:[\d./-]+|at|yesterday|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*)){0,4},? ${TIME})$`,
  'i',
);

export function splitMessages(text: string): ChatMessage[] {
  const messages: ChatMessage[] = [{ sender: null, senderDayKey: '', lines: [] }];
  const lines = text
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '')
    .replace(/[\u00a0\u202f]/g, ' ')
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map((line) => line.trim())
    .map((line) => (STATUS_LINE.test(line) ? '' : line));
  for (const line of lines) {
    const prefix = PREFIX_PATTERNS.find((pattern) => pattern.test(line))?.exec(line);
    if (prefix)
      messages.push({
        sender: prefix[1]?.trim() ?? null,
        senderDayKey: prefix[0].replace(TIME_PATTERN, '$1'),
        lines: [line.slice(prefix[0].length).trim()],
      });
    else messages[messages.length - 1].lines.push(line);
  }
  return messages;
}
