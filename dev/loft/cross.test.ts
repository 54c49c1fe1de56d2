import { crossCommand } from './cross';

test('prints the colours of each sex with rounded percentages', async () => {
  const colours = [
    { colour: 'dominant opal blue bar', percent: 66.7 },
    { colour: 'blue bar', percent: 33.3 },
  ];
  expect(JSON.parse(await crossCommand.run('Od:Od/+', 'Od:Od/+'))).toEqual({ cocks: colours, hens: colours });
});

test('prints more colours than the screen lists', async () => {
  const parent = 'my:+/my o:+/o Ic:Ic/+ sy:+/sy So:So/+ V:V/+ fs:+/fs';
  expect(JSON.parse(await crossCommand.run(parent, parent)).hens).toHaveLength(2 ** 7);
});
