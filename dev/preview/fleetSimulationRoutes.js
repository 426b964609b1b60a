import express from 'express';

/** Lets the panel's Fleet section read and set `simulation.isMoving`. */
export function addFleetSimulationRoutes(router, simulation) {
  const sendState = (_request, response) =>
    response.json({ isMoving: simulation.isMoving });

  router
    .route('/fleet-simulation')
    .get(sendState)
    .put(express.json(), (request, response) => {
      simulation.isMoving = request.body?.isMoving === true;
      sendState(request, response);
    });
}
