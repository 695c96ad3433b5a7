import { render, screen, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Image } from 'react-native';
import { createTestServices } from '../../../test/support/createTestServices';
import { ServicesContext } from '../hooks/useServices';
import { PageImage } from './PageImage';

function createThumbnail(path: string, keepsPreviousImage = false) {
  const size = { width: 80, height: 80 };
  return <PageImage source={{ type: 'svg', path }} size={size} keepsPreviousImage={keepsPreviousImage} />;
}

function countImages() {
  return screen.UNSAFE_queryAllByType(Image).length;
}

async function renderDrawnThumbnail() {
  const services = createTestServices();
  await services.fileSystem.writeFile('page.svg', '<svg viewBox="0 0 800 400"></svg>');
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={services}>{children}</ServicesContext>
  );
  render(createThumbnail('page.svg'), { wrapper });
  await waitFor(() => expect(countImages()).toBe(1));
  return services.pageRasterizer;
}

it('draws the page at its aspect ratio, at background priority', async () => {
  const pageRasterizer = await renderDrawnThumbnail();

  expect(pageRasterizer.requests).toMatchObject([{ sizePx: { width: 160, height: 80 }, priority: 'background' }]);
});

it('shows a page that was drawn before without drawing it again', async () => {
  const pageRasterizer = await renderDrawnThumbnail();
  await screen.rerenderAsync(<></>);

  await screen.rerenderAsync(createThumbnail('page.svg'));

  expect(countImages()).toBe(1);
  expect(pageRasterizer.requests).toHaveLength(1);
});

it.each([
  { keepsPreviousImage: false, expectedCount: 0 },
  { keepsPreviousImage: true, expectedCount: 1 },
])(
  'shows $expectedCount images while the next page is drawn, with keepsPreviousImage $keepsPreviousImage',
  async ({ keepsPreviousImage, expectedCount }) => {
    const pageRasterizer = await renderDrawnThumbnail();
    jest.spyOn(pageRasterizer, 'openDocument').mockReturnValue(new Promise(() => undefined));

    await screen.rerenderAsync(createThumbnail('next.svg', keepsPreviousImage));

    expect(countImages()).toBe(expectedCount);
  },
);

it('drops the previous image when the next page cannot be drawn', async () => {
  await renderDrawnThumbnail();

  screen.rerender(createThumbnail('missing.svg', true));

  await waitFor(() => expect(countImages()).toBe(0));
});
