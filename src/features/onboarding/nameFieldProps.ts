import { MAX_NAME_LENGTH } from '../../domain/text';

const NAME_FIELD_PROPS = {
  maxCharacters: MAX_NAME_LENGTH,
  autoCapitalize: 'words',
  spellCheck: false,
} as const;

export const OWN_NAME_FIELD_PROPS = {
  ...NAME_FIELD_PROPS,
  name: 'ownName',
  autoComplete: 'given-name',
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} as const;

export const PARTNER_NAME_FIELD_PROPS = {
  ...NAME_FIELD_PROPS,
  name: 'partnerName',
  autoComplete: 'off',
  enterKeyHint: 'done',
} as const;
