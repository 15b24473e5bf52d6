import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native-svg';

import { QrPoster } from './QrPoster';

test('a 60-character name is printed whole, in lines that end at a space or a hyphen', () => {
  const name = 'Northern Friedrichshain-Kreuzberg distribution centre gate 2';

  render(<QrPoster name={name} value="code" />);

  expect(screen.UNSAFE_getAllByType(Text).map(({ props }) => props.children)).toEqual([
    'Northern',
    'Friedrichshain-',
    'Kreuzberg',
    'distribution centre',
    'gate 2',
  ]);
});
