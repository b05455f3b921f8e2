import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { launchStudio } from '../support/launchApp';
import { getCapturedImages, getCapturedView, loadImages } from '../support/nativeEvents';
import { getButton } from '../support/queries';
import { advanceTime } from '../support/timers';

describe('"Share image"', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await launchStudio());
    await pressButton('Share image');
  });

  test('draws the name, the guests and the legend', () => {
    expect(getCapturedView()).toHaveTextContent(/^Garden party.*10 guests.*Red grapes.*60%.*Kiwi.*40%/);
  });

  test('shares one PNG named after the platter', async () => {
    await loadImages();

    expect(services.sharing.shareFile.mock.calls).toEqual([
      [{ fileName: 'Rondelle Garden party.png', format: 'png', content: 'CAPTURED_PNG', encoding: 'base64' }],
    ]);
  });

  test('captures nothing while one bitmap is still loading', async () => {
    await loadImages(getCapturedImages().slice(1));

    expect(services.captureView).not.toHaveBeenCalled();
  });

  test('captures once after the last bitmap loads', async () => {
    const [slowImage, ...otherImages] = getCapturedImages();
    await loadImages(otherImages);

    await loadImages([slowImage]);

    expect(services.captureView).toHaveBeenCalledTimes(1);
  });

  test('reports bitmaps that do not load within the timeout', async () => {
    await advanceTime(10_000);

    expect(screen.getByText('Couldn’t share the image.')).toBeOnTheScreen();
  });

  test('is enabled again after the timeout', async () => {
    await advanceTime(10_000);

    expect(getButton('Share image')).toBeEnabled();
  });

  test('reports a failed capture', async () => {
    services.captureView.mockRejectedValue(new Error('Snapshot failed'));

    await loadImages();

    expect(screen.getByText('Couldn’t share the image.')).toBeOnTheScreen();
  });

  test('reports a failed share sheet', async () => {
    services.sharing.shareFile.mockRejectedValueOnce(new Error('Share sheet failed'));

    await loadImages();

    expect(screen.getByText('Couldn’t share the image.')).toBeOnTheScreen();
  });

  test('opens a failed share sheet again after Retry', async () => {
    services.sharing.shareFile.mockRejectedValueOnce(new Error('Share sheet failed'));
    await loadImages();

    await pressButton('Retry');

    expect(services.sharing.shareFile).toHaveBeenCalledTimes(2);
  });
});
