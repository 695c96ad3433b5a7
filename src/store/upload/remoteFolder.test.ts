import { parseRemoteFolder } from './remoteFolder';

it.each([
  ['/Diagrams', '/Diagrams'],
  ['Diagrams/', '/Diagrams'],
  [' //Diagrams / Site A ', '/Diagrams/Site A'],
  ['/', '/'],
  ["/図面/Bob's 📐", "/図面/Bob's 📐"],
])('reads %j as %s', (text, path) => {
  expect(parseRemoteFolder(text)).toEqual({ path });
});

it.each([
  [' ', 'empty'],
  ['C:\\Diagrams', 'invalidCharacter'],
  ['/Site\nA', 'invalidCharacter'],
  ['/Site\ud800', 'invalidCharacter'],
  ['/Diagrams/../Private', 'endsWithPeriod'],
  [`/${'a'.repeat(256)}`, 'tooLong'],
])('rejects %j as %s', (text, problem) => {
  expect(parseRemoteFolder(text)).toEqual({ problem });
});
