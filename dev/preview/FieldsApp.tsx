import type { FieldType } from '../stand-ins/field-types';

const FIELD_LABELS: Record<Exclude<FieldType, 'chat'>, string> = {
  text: 'Text',
  search: 'Search',
  email: 'E-mail',
  url: 'Web address',
  number: 'Number',
  decimal: 'Decimal',
  phone: 'Phone',
  date: 'Date',
  password: 'Password',
  visiblePassword: 'Visible password',
  webPassword: 'Web password',
  pin: 'PIN',
  incognito: 'Incognito',
  noSuggestions: 'No suggestions',
  terminal: 'Terminal',
};

const MASKED_TYPES = ['password', 'webPassword', 'pin'];

/** A host app with one field of every type. None accepts images. */
export function FieldsApp() {
  return (
    <div className="fields">
      {Object.entries(FIELD_LABELS).map(([type, label]) => (
        <label key={type}>
          {label}
          <input
            type={MASKED_TYPES.includes(type) ? 'password' : 'text'}
            autoComplete="off"
            spellCheck={false}
            data-field-type={type}
          />
        </label>
      ))}
    </div>
  );
}
