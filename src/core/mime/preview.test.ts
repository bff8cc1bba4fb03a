import { createPreview } from './preview';

describe('createPreview', () => {
  it('collapses whitespace to one line', () => {
    expect(createPreview(' Hi Nora,\r\n\r\n\tThe keys')).toBe('Hi Nora, The keys');
  });

  it('removes preheader padding', () => {
    const padding = '\u034f\u200c\u00a0\u2007\u00ad'.repeat(200);

    expect(createPreview(`Sale${padding}today`)).toBe('Sale today');
  });

  it('keeps the joiner inside an emoji', () => {
    expect(createPreview('👩\u200d💻')).toBe('👩\u200d💻');
  });

  it('ends within 140 code units at a whole character', () => {
    expect(createPreview(`a${'😀'.repeat(100)}`)).toBe(`a${'😀'.repeat(69)}`);
  });
});
