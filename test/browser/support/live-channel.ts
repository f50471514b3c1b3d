/** Lets a test cut and restore a page's live channel while HTTP keeps working. */
export function createChannelSwitch() {
  const sockets = [];
  let isDown = false;
  return {
    preparePage: (page) =>
      page.routeWebSocket('**/v1/live', async (socket) => {
        if (isDown) await socket.close();
        else sockets.push(socket.connectToServer());
      }),
    async disconnect() {
      isDown = true;
      for (const socket of sockets.splice(0)) await socket.close();
    },
    allowReconnection() {
      isDown = false;
    },
  };
}
