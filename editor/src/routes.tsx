import { lazy, type ComponentType } from 'react';
import type { RouteObject } from 'react-router';

import { AlertForm } from './alerts/AlertForm';
import { AlertsPage } from './alerts/AlertsPage';
import { AmenitiesPage } from './amenities/AmenitiesPage';
import { AmenityForm } from './amenities/AmenityForm';
import type { RecordKind } from './api/records';
import { AccountPage } from './auth/AccountPage';
import { ForgotPasswordPage } from './auth/ForgotPasswordPage';
import { RequireLogin } from './auth/RequireLogin';
import { SetPasswordPage } from './auth/SetPasswordPage';
import { EventForm } from './events/EventForm';
import { EventsPage } from './events/EventsPage';
import { RecordLoader, type RecordProps } from './forms/RecordLoader';
import { HistoryPage } from './history/HistoryPage';
import { MapFeaturesPage } from './mapFeatures/MapFeatureList';
import { MustSeeForm } from './mustSees/MustSeeForm';
import { MustSeesPage } from './mustSees/MustSeesPage';
import { OverviewPage } from './overview/OverviewPage';
import { PropertiesPage } from './properties/PropertiesPage';
import { RegionsPage } from './regions/RegionsPage';
import { CrashPage, NotFoundPage } from './shell/ErrorPages';
import { Shell } from './shell/Shell';
import { ShopCategoryForm } from './shop/ShopCategoryForm';
import { ShopPage } from './shop/ShopPage';
import { RequireAdmin } from './staff/RequireAdmin';
import { StaffForm } from './staff/StaffForm';
import { StaffPage } from './staff/StaffPage';
import { TrailsPage } from './trails/TrailList';

// Screens with a map load on demand, so posting an alert does not download Leaflet.
const PropertyForm = lazy(async () => ({
  default: (await import('./properties/PropertyForm')).PropertyForm,
}));
const PropertyTrailsPage = lazy(async () => ({
  default: (await import('./properties/PropertyMapPages')).PropertyTrailsPage,
}));
const PropertyMapFeaturesPage = lazy(async () => ({
  default: (await import('./properties/PropertyMapPages'))
    .PropertyMapFeaturesPage,
}));
const TrailForm = lazy(async () => ({
  default: (await import('./trails/TrailForm')).TrailForm,
}));
const MapFeatureForm = lazy(async () => ({
  default: (await import('./mapFeatures/MapFeatureForm')).MapFeatureForm,
}));
const RegionForm = lazy(async () => ({
  default: (await import('./regions/RegionForm')).RegionForm,
}));
const ImportPage = lazy(async () => ({
  default: (await import('./imports/ImportPage')).ImportPage,
}));

function createRecordRoute<Kind extends RecordKind>(
  kind: Kind,
  subpath: string,
  component: ComponentType<RecordProps<Kind>>,
): RouteObject {
  const path = `${kind}/${subpath}`;
  // The key stops one route's form state from carrying over to the next.
  return {
    path,
    element: <RecordLoader key={path} kind={kind} component={component} />,
  };
}

function createEditingRoutes<Kind extends RecordKind>(
  kind: Kind,
  list: ComponentType,
  form: ComponentType<RecordProps<Kind>>,
): RouteObject[] {
  return [
    { path: kind, Component: list },
    createRecordRoute(kind, 'new', form),
    createRecordRoute(kind, ':id', form),
  ];
}

const SIGNED_IN_ROUTES: RouteObject[] = [
  { index: true, Component: OverviewPage },
  ...createEditingRoutes('alerts', AlertsPage, AlertForm),
  ...createEditingRoutes('properties', PropertiesPage, PropertyForm),
  createRecordRoute('properties', ':id/trails', PropertyTrailsPage),
  createRecordRoute('properties', ':id/map-features', PropertyMapFeaturesPage),
  // Trails are created by importing a file.
  { path: 'trails', Component: TrailsPage },
  createRecordRoute('trails', ':id', TrailForm),
  ...createEditingRoutes('map-features', MapFeaturesPage, MapFeatureForm),
  ...createEditingRoutes('amenities', AmenitiesPage, AmenityForm),
  ...createEditingRoutes('events', EventsPage, EventForm),
  ...createEditingRoutes('must-sees', MustSeesPage, MustSeeForm),
  ...createEditingRoutes('regions', RegionsPage, RegionForm),
  ...createEditingRoutes('shop-categories', ShopPage, ShopCategoryForm),
  { path: 'import', Component: ImportPage },
  { path: 'history', Component: HistoryPage },
  {
    Component: RequireAdmin,
    children: createEditingRoutes('staff', StaffPage, StaffForm),
  },
  { path: 'account', Component: AccountPage },
  { path: '*', Component: NotFoundPage },
];

export const ROUTES: RouteObject[] = [
  { path: 'forgot-password', Component: ForgotPasswordPage },
  { path: 'set-password', Component: SetPasswordPage },
  {
    Component: RequireLogin,
    children: [
      {
        Component: Shell,
        children: [{ ErrorBoundary: CrashPage, children: SIGNED_IN_ROUTES }],
      },
    ],
  },
];
