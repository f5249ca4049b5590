import { html } from 'ghtml';
import type { Schema } from './openapi-types';

/** Escapes a description, and sets what it has between backticks as code. */
export const prose = (text = '') => html`${text}`.replace(/`([^`]+)`/g, '<code>$1</code>');

const alternativesOf = (schema: Schema) => schema.anyOf ?? schema.oneOf ?? schema.allOf;

function typeHtml(schema: Schema): string {
  const name = schema.$ref?.split('/').pop();
  if (name) return html`<a href="#schema-${name}">${name}</a>`;

  const values = schema.const === undefined ? schema.enum : [schema.const];
  const types =
    alternativesOf(schema)?.map(typeHtml) ??
    values?.map((value) => html`<code>${String(value)}</code>`) ??
    (schema.items ? [`list of ${typeHtml(schema.items)}`] : [schema.format ?? schema.type ?? 'any'].flat());
  return [...new Set([...types, ...(schema.nullable ? ['null'] : [])])].join(' | ');
}

/** Zod states the range of every integer, which tells a reader nothing. */
const isStated = (bound?: number) => bound !== undefined && Math.abs(bound) < Number.MAX_SAFE_INTEGER;

function limitsOf(schema: Schema): string[] {
  const limits = [
    isStated(schema.minimum) && `at least ${schema.minimum}`,
    isStated(schema.maximum) && `at most ${schema.maximum}`,
    schema.maxLength && `up to ${schema.maxLength} characters`,
    schema.maxItems && `up to ${schema.maxItems} items`,
    schema.default !== undefined && `${JSON.stringify(schema.default)} by default`,
  ].filter((limit) => typeof limit === 'string');
  return [...limits, ...(alternativesOf(schema) ?? []).flatMap(limitsOf)];
}

function fieldHtml(name: string, schema: Schema, isOptional: boolean): string {
  const facts = [...(isOptional ? ['optional'] : []), ...limitsOf(schema)].map((fact) => ` · ${fact}`);
  return html`<li>
    <code class="field">${name}</code> <span class="type">!${typeHtml(schema)}${facts}</span>
    !${schema.description && html`<p>!${prose(schema.description)}</p>`} !${fieldsHtml(schema)}
  </li>`;
}

/** The fields of an object, or of the objects in a list or a union. */
function fieldsHtml(schema: Schema): string {
  const { properties, items, required = [] } = schema;
  if (!properties) return (items ? [items] : (alternativesOf(schema) ?? [])).map(fieldsHtml).join('');
  const fields = Object.entries(properties).map(([name, field]) =>
    fieldHtml(name, field, !required.includes(name)),
  );
  return html`<ul class="fields">
    !${fields}
  </ul>`;
}

export const schemaHtml = (schema: Schema): string =>
  fieldsHtml(schema) || html`<p class="type">!${typeHtml(schema)}</p>`;
