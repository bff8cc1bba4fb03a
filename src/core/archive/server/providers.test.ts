import { findPresetByAddress, getPreset } from './providers';

describe('provider presets', () => {
  it.each([
    [' Nora@GMAIL.com ', 'imap.gmail.com'],
    ['nora@me.com', 'imap.mail.me.com'],
    ['nora@hotmail.co.uk', 'outlook.office365.com'],
    ['nora@yahoo.de', 'export.imap.mail.yahoo.com'],
    ['nora@yahoo.co.jp', undefined],
    ['nora@gmail.com.example.com', undefined],
    ['gmail.com', undefined],
  ])('prefills the host for "%s"', (address, expectedHost) => {
    expect(findPresetByAddress(address)?.hosts[0]).toBe(expectedHost);
  });

  it('recognizes a known host that was entered under Other', () => {
    expect(getPreset({ provider: 'imap', host: 'imap.aol.com' }).name).toBe('AOL');
  });
});
