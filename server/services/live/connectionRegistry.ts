import { CLOSE_CODES } from '../../../domain/socketEvents';
import type { LiveEvent } from '../../db/liveEvents';
import type { Connection } from './connection';

/** The connections of this process, by user. */
export class ConnectionRegistry {
  private readonly connectionsByUser = new Map<string, Connection[]>();

  listAll(): Connection[] {
    return [...this.connectionsByUser.values()].flat();
  }

  listByUser(userId: string): Connection[] {
    return this.connectionsByUser.get(userId) ?? [];
  }

  add(connection: Connection): void {
    const { userId } = connection.session;
    this.connectionsByUser.set(userId, this.listByUser(userId).concat(connection));
  }

  remove(connection: Connection): void {
    const { userId } = connection.session;
    const remaining = this.listByUser(userId).filter((other) => other !== connection);
    if (remaining.length > 0) this.connectionsByUser.set(userId, remaining);
    else this.connectionsByUser.delete(userId);
  }

  dispatchEvent(liveEvent: LiveEvent): void {
    switch (liveEvent.type) {
      case 'broadcast':
        for (const userId of liveEvent.userIds) {
          for (const connection of this.listByUser(userId)) {
            if (connection.id !== liveEvent.exceptConnectionId)
              connection.sendEvent(liveEvent.event);
          }
        }
        return;
      case 'session_ended':
        for (const connection of this.listByUser(liveEvent.userId)) {
          if (connection.session.id === liveEvent.sessionId)
            connection.close(CLOSE_CODES.unauthorized);
        }
    }
  }
}
