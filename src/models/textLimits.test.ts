import openApi from '../../server/openapi.json';
import { MAX_REASON_LENGTH } from './textLimits';

it('limits a reason to the length that the server accepts', () => {
  const { reason } = openApi.components.schemas.RevisitUpsert.properties;

  expect(MAX_REASON_LENGTH).toBe(reason.maxLength);
});
