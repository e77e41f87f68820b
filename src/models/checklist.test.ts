import ruleCases from '@dev/rule-cases/checklist.json';
import {
  buildMediaRecord,
  buildPackageFields,
  buildPackageRecord,
  buildProvider,
  buildVisit,
} from '@dev/testing/builders';
import { evaluateChecklist, hasUnchangedReturnedPhotos } from './checklist';

function buildDetails(values) {
  const categoryIds = Array.from(
    { length: values.categoryCount },
    (_, index) => `category-${index}`,
  );
  return {
    ...buildPackageFields({ dob: values.dob, categoryIds }),
    provider: buildProvider({ phone: values.phone }),
    latestVisit: values.visit && buildVisit(values.visit),
    media: [
      ...values.documentKinds.map((kind) => buildMediaRecord(kind)),
      ...values.profileSources.map((source) => buildMediaRecord('profile', { source })),
      ...Array.from({ length: values.portfolioCount }, () =>
        buildMediaRecord('portfolio', { caption: values.caption }),
      ),
      ...(values.hasSignature ? [buildMediaRecord('signature')] : []),
    ],
  };
}

it.each(ruleCases.cases)('marks $expectedSteps for $name', ({ changes, expectedSteps }) => {
  const values = { ...ruleCases.completePackage, ...changes };

  const checklist = evaluateChecklist(buildDetails(values), Date.parse(values.submittedAt));

  expect(checklist.incompleteSteps).toEqual(expectedSteps);
});

describe('a package that was returned for its documents', () => {
  const serverCopy = buildPackageRecord({ state: 'returned', reviewSteps: ['documents'] });

  it('has unchanged photos after an edit to another step', () => {
    const media = [...serverCopy.media, buildMediaRecord('portfolio')];

    expect(hasUnchangedReturnedPhotos({ media, serverCopy }, 'documents')).toBe(true);
  });

  it('has changed photos once a document is added', () => {
    const media = [...serverCopy.media, buildMediaRecord('bvn_slip')];

    expect(hasUnchangedReturnedPhotos({ media, serverCopy }, 'documents')).toBe(false);
  });
});
