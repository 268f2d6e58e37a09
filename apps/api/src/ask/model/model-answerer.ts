import { z } from 'zod';
import { Refusal } from '../../http/refusal';
import { describeFault } from '../../http/send-error';
import type { Settings } from '../../settings';
import type { Answerer } from '../answerer';
import { namesMedicine } from '../question/medical';
import { promptFor } from './prompt';

const LONGEST_ANSWER = 4000;

const verdict = z.object({ answer: z.string(), used: z.array(z.number()), medical: z.boolean() });
const choice = z.object({ message: z.object({ content: z.string() }) });
const completion = z.object({ choices: z.tuple([choice], z.unknown()) });
const usableText = z.string().trim().min(1).max(LONGEST_ANSWER);

const responseFormat = {
  type: 'json_schema',
  json_schema: { name: 'answer', strict: true, schema: z.toJSONSchema(verdict) },
};

async function complete(settings: Settings, url: string, messages: object[], signal: AbortSignal) {
  const response = await fetch(url, {
    method: 'POST',
    // A redirect could carry the member's numbers to a host that the operator never named.
    redirect: 'error',
    signal,
    headers: {
      'content-type': 'application/json',
      ...(settings.AI_API_KEY && { authorization: `Bearer ${settings.AI_API_KEY}` }),
    },
    body: JSON.stringify({
      model: settings.AI_MODEL,
      messages,
      temperature: 0.2,
      max_tokens: 600,
      response_format: responseFormat,
    }),
  });
  const body = await response.text();
  if (!response.ok) throw Object.assign(new Error('Refused'), { code: `HTTP ${response.status}` });
  return verdict.parse(JSON.parse(completion.parse(JSON.parse(body)).choices[0].message.content));
}

/** The operator's own OpenAI-compatible model, if one is set. There is no default address. */
export function modelAnswerer(settings: Settings, hungUp: AbortSignal): Answerer | undefined {
  if (!settings.AI_BASE_URL) return undefined;
  const url = `${settings.AI_BASE_URL.replace(/\/$/, '')}/chat/completions`;
  return {
    byline: 'Written by a language model, which can make mistakes.',
    async draft(request) {
      const { messages, figures } = promptFor(request);
      const timeout = AbortSignal.timeout(settings.AI_TIMEOUT_SECONDS * 1000);
      try {
        const reply = await complete(settings, url, messages, AbortSignal.any([hungUp, timeout]));
        if (reply.medical) return 'medical';
        const text = usableText.parse(reply.answer);
        if (namesMedicine(text)) return 'medical';
        // The model only points at figures, so the values listed are never its own.
        return { paragraphs: [text], used: figures.filter((_, id) => reply.used.includes(id)) };
      } catch (error) {
        if (!hungUp.aborted) console.error(`The model gave no answer: ${describeFault(error)}`);
        const fault = timeout.aborted ? 'took too long to answer' : 'could not answer';
        throw new Refusal('unavailable', `The AI service ${fault}. Try again.`);
      }
    },
  };
}
