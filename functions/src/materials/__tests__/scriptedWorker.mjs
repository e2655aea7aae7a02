// A processing worker whose behaviour is chosen by the input's `subjectName`.
process.on('message', ({ subjectName }) => {
  if (subjectName === 'crash') process.exit(1);
  process.send({ type: 'progress', progress: { processId: process.pid } }, () => {
    while (subjectName === 'infinite loop');
    process.send({ type: 'result', result: { processId: process.pid } });
  });
});
