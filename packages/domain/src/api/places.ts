import { SavedPlace, SavedPlaceDetails } from '../addresses/saved-places';
import { ById, endpoint, NoContent, pageOf, PageQuery } from './endpoint';

export const placesApi = {
  list: endpoint({
    method: 'GET',
    path: '/places',
    summary: "List your organisation's saved places",
    permission: 'office',
    query: PageQuery,
    response: pageOf(SavedPlace),
  }),
  create: endpoint({
    method: 'POST',
    path: '/places',
    summary: 'Save a place, such as a tow depot, which address searches then find',
    permission: 'office',
    body: SavedPlaceDetails,
    status: 201,
    response: SavedPlace,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/places/:id',
    summary: 'Edit a saved place',
    permission: 'office',
    params: ById,
    body: SavedPlaceDetails.partial(),
    response: SavedPlace,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/places/:id',
    summary: 'Delete a saved place',
    permission: 'office',
    params: ById,
    response: NoContent,
  }),
};
