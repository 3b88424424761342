import { zodResolver } from '@hookform/resolvers/zod';
import cloneDeep from 'lodash/cloneDeep';
import { useRef, useState } from 'react';
import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { newId } from '../platform/ids';
import { ApiError, messageOf } from '../services/ApiError';

export interface FormStatus {
  submit: () => Promise<void>;
  busy: boolean;
  dirty: boolean;
  /** What went wrong, when no field on screen can say it. */
  problem: string | null;
  /** True from the tap on submit until `onSubmit` ends, without waiting for a render. */
  isSaving: () => boolean;
}

export interface SchemaForm<Values extends FieldValues> extends UseFormReturn<Values>, FormStatus {
  /** The names of the fields now on screen. */
  shown: Set<string>;
  clearProblems: () => void;
}

interface Options<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  /**
   * `clientId` stays the same until a save succeeds, so a retry cannot make a second record.
   * Return false if the user backed out, and the form still counts as unsaved.
   */
  onSubmit: (values: NoInfer<Output>, clientId: string) => unknown;
}

const DOUBLE_TAP_MS = 1500;

/** An emptied field holds null. Where the schema takes no null, that means "left out". */
function withoutBlanks<Values extends FieldValues>(schema: z.ZodType, values: Values): Values {
  const copy = cloneDeep(values);
  for (const issue of schema.safeParse(values).error?.issues ?? []) {
    const path = issue.path.join('.');
    if (path && get(copy, path) === null) set(copy, path, undefined);
  }
  return copy;
}

export function useSchemaForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: Options<Values, Output>): SchemaForm<Values> {
  const check = zodResolver(schema) as unknown as Resolver<Values>;
  const form = useForm<Values>({
    defaultValues,
    resolver: (values, context, options) => check(withoutBlanks(schema, values), context, options),
  });
  const [shown] = useState(() => new Set<string>());
  const [problem, setProblem] = useState<string | null>(null);
  const saving = useRef(false);
  const attempt = useRef<{ id: string; saved?: { values: string; at: number } }>(null);

  function clientIdFor(values: string): string {
    const saved = attempt.current?.saved;
    const isNewRecord = saved && (saved.values !== values || Date.now() - saved.at > DOUBLE_TAP_MS);
    if (!attempt.current || isNewRecord) attempt.current = { id: newId() };
    return attempt.current.id;
  }

  const fieldFor = (path: string): string | undefined =>
    [...shown].find((name) => path === name || path.startsWith(`${name}.`));

  function showRefusal(error: unknown): void {
    const faults = Object.entries(error instanceof ApiError ? error.fields : {});
    const unplaced = faults.filter(([path]) => !fieldFor(path)).map(([, message]) => message);
    faults.forEach(([path, message], index) =>
      form.setError(
        (fieldFor(path) ?? path) as Path<Values>,
        { message },
        { shouldFocus: index === 0 },
      ),
    );
    setProblem(faults.length === 0 ? messageOf(error) : (unplaced[0] ?? null));
  }

  function showInvalid(): void {
    const issues = schema.safeParse(withoutBlanks(schema, form.getValues())).error?.issues ?? [];
    const unplaced = issues.find((issue) => !fieldFor(issue.path.join('.')));
    setProblem(unplaced?.message ?? null);
  }

  async function save(values: Values): Promise<void> {
    const typed = JSON.stringify(values);
    const id = clientIdFor(typed);
    // The resolver has already turned the typed values into the schema's output.
    if ((await onSubmit(values as unknown as Output, id)) === false) return;
    attempt.current = { id, saved: { values: typed, at: Date.now() } };
    form.reset(form.getValues());
  }

  async function submit(): Promise<void> {
    if (saving.current) return;
    saving.current = true;
    setProblem(null);
    await form.handleSubmit(save, showInvalid)().catch(showRefusal);
    saving.current = false;
  }

  return {
    ...form,
    submit,
    shown,
    problem,
    busy: form.formState.isSubmitting,
    dirty: form.formState.isDirty,
    isSaving: () => saving.current,
    clearProblems: () => {
      form.clearErrors();
      setProblem(null);
    },
  };
}
