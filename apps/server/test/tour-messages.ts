import { messagesApi } from '@taxi/domain/api/messages';
import { photosApi } from '@taxi/domain/api/photos';
import { jobIn, type World } from './builders';
import { smallJpeg } from './pictures';
import type { Visit } from './tour';

export async function visitMessages(tour: World & { visit: Visit }) {
  const { visit, operator, dispatcher } = tour;
  const params = { id: (await jobIn(tour, 'accepted')).id };

  const message = await visit(operator, messagesApi.write, {
    params,
    body: { text: 'Mrs Ortega is in the café', shared: true },
  });
  await visit(dispatcher, messagesApi.conversations);
  await visit(dispatcher, messagesApi.list, { params });
  await visit(dispatcher, messagesApi.markRead, { params, body: { messageIds: [message.id] } });
  const complaint = await visit(operator, messagesApi.complain, { params, body: { text: 'No taxi yet' } });
  await visit(dispatcher, messagesApi.resolve, {
    params: { ...params, complaintId: complaint.id },
    body: { text: 'One is on its way' },
  });

  const { id: photoId } = await visit(dispatcher, photosApi.add, { params, body: await smallJpeg() });
  await visit(operator, photosApi.list, { params });
  await visit(operator, photosApi.counts, { query: { month: message.at.slice(0, 7) } });
  await visit(operator, photosApi.get, { params: { ...params, photoId } });
  await visit(dispatcher, photosApi.remove, { params: { ...params, photoId } });
}
