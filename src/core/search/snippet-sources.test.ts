import { formatSegments, openSearchArchive } from '../../../test/search-archive';

const FILLER = 'Sanded and oiled. '.repeat(200);

async function findSnippet(query, text) {
  const { search } = await openSearchArchive([{ text }]);
  return formatSegments((await search(query)).results[0].snippet);
}

describe('the snippet of a long body', () => {
  it('shows the first match, whatever its case', async () => {
    expect(await findSnippet('oak', `Oak first. ${FILLER} The oak`)).toMatch(/^\[Oak] first/);
  });

  it('keeps the text after a late match', async () => {
    expect(await findSnippet('oak', `${FILLER}The oak is dry. ${FILLER}`)).toContain(
      '[oak] is dry. Sanded',
    );
  });

  it('does not stop at a longer word if the term is quoted', async () => {
    expect(await findSnippet('"oak"', `An oaken top. ${FILLER}The oak`)).toMatch(/The \[oak]$/);
  });

  it('shows the first term even if another comes earlier', async () => {
    expect(await findSnippet('oak pine', `A pine top. ${FILLER}The oak`)).toMatch(/The \[oak]$/);
  });
});
