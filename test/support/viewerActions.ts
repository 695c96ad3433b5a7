import { screen } from '@testing-library/react-native';
import { pressListedItem } from './libraryActions';
import { createServicesWithLibrary, importDocument } from './libraryData';
import { renderApp } from './renderApp';
import { createSiteFile, type VsdxSpec } from './viewerData';
import { waitForPageTransform } from './viewportDriver';

export async function openListedDiagram(fileName = 'Site.vsdx') {
  await pressListedItem(fileName);
  await screen.findByRole('button', { name: 'Mark up' });
  await waitForPageTransform();
}

/** Starts the app with "Site.vsdx" in its library, and opens it. */
export async function renderViewer(spec?: VsdxSpec) {
  const services = await renderApp(
    await createServicesWithLibrary(store => importDocument(store, createSiteFile(spec))),
  );
  await openListedDiagram();
  return services;
}
