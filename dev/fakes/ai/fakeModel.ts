import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { JsonValue } from '../../../src/model/json';

interface PropertySchema {
  type: string | string[];
  description?: string;
  enum?: string[];
}

export interface AnswerSchema {
  properties: Record<string, PropertySchema>;
}

export interface ModelInput {
  systemMessage: string;
  userMessage: string;
  schema: AnswerSchema | undefined;
}

const MAX_SUMMARY_WORD_COUNT = 24;
const CATCH_ALL_LABEL_PATTERN =
  /^(other|none|normal|neutral|general|routine|later|not\b|no\b)/i;
const AMOUNT_PATTERN = /\d+(?:,\d{3})*\.\d\d\b/;
const URGENCY_PATTERN =
  /urgent|asap|immediately|emergency|right now|is down|failed|overdue|call me/i;
const SCAM_PATTERN = /prize|winner|you won|click|verify your|suspended|free /i;

/** Each row pairs the labels of a topic with the texts that belong to it. */
const TOPICS: [labelPattern: RegExp, textPattern: RegExp][] = [
  [/^(urgent|important|high|critical)/i, URGENCY_PATTERN],
  [/^(spam|scam|promo|marketing)/i, SCAM_PATTERN],
  [
    /food|dining|grocer/i,
    /caf[eé]|coffee|grocer|restaurant|pizza|bakery|lunch|dinner/i,
  ],
  [
    /travel|transport/i,
    /rail|train|taxi|flight|airline|hotel|fuel|metro|parking/i,
  ],
  [/bill|utilit/i, /power|electric|water|rent|internet|invoice|insurance/i],
  [/shopping/i, /store|shop|order|parcel/i],
  [/work/i, /meeting|deadline|client|report|project/i],
  [/family|personal/i, /\b(mom|mum|dad|birthday|weekend|home)\b/i],
  [/positive/i, /thank|love|great|perfect/i],
  [/negative|complaint/i, /terrible|broken|angry|refund|disappoint/i],
];

function classifyText(text: string, labels: string[]): string {
  const matchesTopic = (label: string): boolean =>
    TOPICS.some(
      ([labelPattern, textPattern]) =>
        labelPattern.test(label) && textPattern.test(text),
    );
  return (
    labels.find(label => text.toLowerCase().includes(label.toLowerCase())) ??
    labels.find(matchesTopic) ??
    labels.find(label => CATCH_ALL_LABEL_PATTERN.test(label)) ??
    labels.at(-1) ??
    ''
  );
}

function findDate({ userMessage, systemMessage }: ModelInput): string | null {
  const isoDatePattern = /\d{4}-\d\d-\d\d/;
  const today = systemMessage.match(isoDatePattern)?.[0];
  const relativeDay = userMessage.match(/yesterday|today|tomorrow/i)?.[0];
  if (today && relativeDay) {
    const dayOffset =
      ['yesterday', 'today', 'tomorrow'].indexOf(relativeDay.toLowerCase()) - 1;
    return format(addDays(parseISO(today), dayOffset), 'yyyy-MM-dd');
  }
  return userMessage.match(isoDatePattern)?.[0] ?? null;
}

function answerProperty(
  input: ModelInput,
  property: PropertySchema,
): JsonValue {
  const { userMessage: text } = input;
  const { type, description = '' } = property;
  if (property.enum) {
    return classifyText(text, property.enum);
  }
  if (type.includes('number')) {
    const digits = (text.match(AMOUNT_PATTERN) ?? text.match(/\d+/))?.[0];
    return digits ? Number(digits.replaceAll(',', '')) : null;
  }
  if (type.includes('boolean')) {
    return URGENCY_PATTERN.test(text);
  }
  if (description.includes('YYYY-MM-DD')) {
    return findDate(input);
  }
  const pattern = /currency/i.test(description)
    ? /\b(USD|EUR|GBP|INR)\b/
    : /\b(?:at|from|to|with) ([A-Z][\w'&]*(?: [A-Z][\w'&]*)*)/;
  return text.match(pattern)?.[1] ?? null;
}

function summarizeText(text: string): string {
  const words = text.trim().split(/\s+/, MAX_SUMMARY_WORD_COUNT + 1);
  const excerpt = words.slice(0, MAX_SUMMARY_WORD_COUNT).join(' ');
  const sentences = excerpt.match(/^.*[.!?](?= |$)/)?.[0];
  return `In short: ${words.length > MAX_SUMMARY_WORD_COUNT ? (sentences ?? `${excerpt}…`) : excerpt}`;
}

function analyzeText(text: string): string {
  if (SCAM_PATTERN.test(text)) {
    return "This looks like a scam: it pushes you to act without saying who is asking. Don't open its links.";
  }
  if (URGENCY_PATTERN.test(text)) {
    return 'This is time-sensitive, and the sender expects a quick response. Deal with it now.';
  }
  const amount = text.match(AMOUNT_PATTERN)?.[0];
  return amount
    ? `A routine payment of ${amount}, with nothing unusual about it. No action is needed.`
    : 'A routine message, with no deadline or request in it. No action is needed.';
}

/** Answers by keyword rules, deterministically. */
export function generateAnswer(input: ModelInput): string {
  const { systemMessage, userMessage, schema } = input;
  if (schema) {
    const entries = Object.entries(schema.properties).map(
      ([name, property]) => [name, answerProperty(input, property)],
    );
    return JSON.stringify(Object.fromEntries(entries));
  }
  if (systemMessage.includes('Summarize the text')) {
    return summarizeText(userMessage);
  }
  if (systemMessage.includes('Analyze the text')) {
    return analyzeText(userMessage);
  }
  if (systemMessage.includes("Write the owner's reply")) {
    return /driving/i.test(systemMessage)
      ? "I'm driving right now. I'll get back to you as soon as I stop."
      : "Thanks for your message! I'll get back to you shortly.";
  }
  return `This is a sample answer to “${userMessage.trim().slice(0, 80)}”.`;
}
