import { screen } from '@testing-library/react-native';

import { getAtlasRowNames, pressAtlasRow, searchAtlas } from '@/test/helpers/atlas';
import { returnToForeground, setWindow, TABLET_WINDOW } from '@/test/helpers/device';
import { openTab, pressButton, pressByRole } from '@/test/helpers/interactions';
import { renderApp } from '@/test/helpers/renderApp';

async function renderAtlas(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openTab('Atlas');
  return app;
}

describe('the atlas list', () => {
  test('starts in alphabetical order', async () => {
    await renderAtlas();

    expect(getAtlasRowNames().slice(0, 3)).toEqual(['Afghanistan', 'Albania', 'Algeria']);
  });

  test('mounts only the first rows', async () => {
    await renderAtlas();

    expect(getAtlasRowNames().length).toBeLessThan(30);
  });

  test('searches by capital', async () => {
    await renderAtlas();

    await searchAtlas('reykjavik');

    expect(getAtlasRowNames()).toEqual(['Iceland']);
  });

  test('limits a search to the selected continent', async () => {
    await renderAtlas();
    await pressByRole('radio', 'Oceania');

    await searchAtlas('guinea');

    expect(getAtlasRowNames()).toEqual(['Papua New Guinea']);
  });

  test('filters by region', async () => {
    await renderAtlas();
    await pressByRole('radio', 'Oceania');

    await pressByRole('radio', 'Melanesia');

    expect(getAtlasRowNames()).toEqual(['Fiji', 'Papua New Guinea', 'Solomon Islands', 'Vanuatu']);
  });

  test('offers the matches that the filter hides', async () => {
    await renderAtlas();
    await pressByRole('radio', 'Europe');
    await searchAtlas('peru');

    await pressButton('Search the world');

    expect(getAtlasRowNames()).toEqual(['Peru']);
  });

  test('says when nothing matches', async () => {
    await renderAtlas();

    await searchAtlas('Atlantis');

    expect(screen.getByRole('heading', { name: 'No match' })).toBeOnTheScreen();
  });

  test('keeps the search after a visit to an entry', async () => {
    await renderAtlas();
    await searchAtlas('peru');
    await pressAtlasRow('Peru');

    await pressButton('Back');

    expect(getAtlasRowNames()).toEqual(['Peru']);
  });

  test('keeps the search when the window changes to two columns', async () => {
    await renderAtlas();
    await searchAtlas('peru');

    setWindow(TABLET_WINDOW);

    expect(getAtlasRowNames()).toEqual(['Peru']);
  });
});

describe('a locked entry', () => {
  test('is announced as needing Pro', async () => {
    await renderAtlas();

    expect(
      screen.getByRole('button', { name: 'Albania, capital Tirana, needs Pro' }),
    ).toBeOnTheScreen();
  });

  test('opens the Paywall', async () => {
    await renderAtlas();

    await pressAtlasRow('Albania');

    expect(screen.getByRole('heading', { name: 'Terrapin Pro' })).toBeOnTheScreen();
  });

  test('opens for a subscriber', async () => {
    await renderAtlas({ isPro: true });

    await pressAtlasRow('Albania');

    expect(screen.getByRole('heading', { name: 'Albania' })).toBeOnTheScreen();
  });
});

describe('the atlas in two columns', () => {
  test('shows the selected entry beside the list', async () => {
    await renderAtlas({ window: TABLET_WINDOW });

    await pressAtlasRow('Australia');

    expect(screen.getByRole('heading', { name: 'Australia' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Australia, capital Canberra' })).toBeSelected();
  });

  test('opens the Paywall for a locked entry', async () => {
    await renderAtlas({ window: TABLET_WINDOW });

    await pressAtlasRow('Albania');

    expect(screen.getByRole('heading', { name: 'Terrapin Pro' })).toBeOnTheScreen();
  });

  test('returns to a free entry when Pro ends', async () => {
    const { services } = await renderAtlas({ window: TABLET_WINDOW, isPro: true });
    await pressAtlasRow('Albania');

    services.billing.setPro(false);
    services.clock.advance({ years: 2 });
    await returnToForeground();

    expect(screen.getByRole('heading', { name: 'Argentina' })).toBeOnTheScreen();
  });
});
