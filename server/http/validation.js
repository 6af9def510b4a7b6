import { z } from 'zod';
import { errors, invalid } from './errors.js';

const MOST_PROBLEMS = 30;

/** One of core's rules as a schema. One that allows a blank may also be left out. */
export function field(rule) {
  const isAmount = (rule.shape.anyOf?.[0] ?? rule.shape).type === 'integer';
  const schema = z
    .unknown()
    .transform((input, context) => {
      // Forms read amounts as people type them, but in JSON money is always an integer.
      const { value, problem } =
        isAmount && typeof input === 'string'
          ? { problem: { code: 'amount_not_number' } }
          : rule(input);
      if (problem) context.addIssue({ code: 'custom', params: problem });
      return value;
    })
    .meta(rule.shape);
  return rule(undefined).problem ? schema : schema.optional();
}

/** A set of core's rules, such as `campaignFields`, as the shape of an object schema. */
export const fields = rules =>
  Object.fromEntries(
    Object.entries(rules).map(([name, rule]) => [name, field(rule)]),
  );

/** Lets a value be left out, and reads as that the null or the empty text that many clients send. */
export const orLeftOut = (schema, fallback) =>
  z.preprocess(
    input => (input === null || input === '' ? undefined : input),
    fallback === undefined ? schema.optional() : schema.default(fallback),
  );

/** `true` or `false` in a query. */
export const flag = z.stringbool();

/** Digits in a query. */
export const wholeNumber = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number);

function problemOf(issue) {
  if (issue.code === 'custom' && issue.params) return issue.params;
  if (issue.input === undefined) return { code: 'required' };
  if (issue.code === 'invalid_value')
    return { code: 'not_a_choice', choices: issue.values };
  if (issue.code === 'too_big' && issue.origin === 'array')
    return { code: 'too_many', max: issue.maximum };
  return { code: 'wrong_type' };
}

export function validate(schema, input = {}) {
  if (Array.isArray(input)) throw errors.malformed();
  const { data, success } = schema.safeParse(input);
  if (success) return data;

  // Keeping each input with its issue slows every parse, so only a refusal pays for it.
  const issues = schema
    .safeParse(input, { reportInput: true })
    .error.issues.slice(0, MOST_PROBLEMS);
  throw invalid(
    Object.fromEntries(
      issues.map(issue => [issue.path.join('.'), problemOf(issue)]),
    ),
  );
}
