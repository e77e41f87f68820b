import { render, screen } from '@testing-library/react-native';

import { NativeImage } from './NativeImage';

jest.mock('expo-image', () => ({ Image: 'Image' }));

it('keeps the photo out of the disk cache', () => {
  render(<NativeImage uri="data:," label="NIN card" contentFit="cover" style={null} />);

  expect(screen.getByLabelText('NIN card')).toHaveProp('cachePolicy', 'none');
});
