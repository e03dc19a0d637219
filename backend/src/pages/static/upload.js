const form = document.getElementById('uploadForm');
const fileInput = form.elements.file;
const progressBar = document.getElementById('uploadProgress');

const STATE_BY_HTTP_STATUS = { 202: 'received', 404: 'expired', 413: 'tooLarge' };

function showState(state) {
  for (const element of form.querySelectorAll('[data-state]'))
    element.hidden = element.dataset.state !== state;
  fileInput.disabled = state === 'uploading';
  // Cleared so that choosing the same file again fires "change".
  fileInput.value = '';
}

function uploadFile(file) {
  if (file.size > Number(form.dataset.maxBytes)) return showState('tooLarge');

  document.getElementById('fileName').textContent = file.name;
  progressBar.value = 0;
  showState('uploading');

  const body = new FormData();
  body.append('file', file);
  // fetch does not report upload progress.
  const request = new XMLHttpRequest();
  request.upload.addEventListener('progress', (event) => (progressBar.value = event.loaded / event.total));
  request.addEventListener('loadend', () => showState(STATE_BY_HTTP_STATUS[request.status] ?? 'failed'));
  request.open('POST', form.action);
  request.send(body);
}

// The transparent input covers the drop zone, so the browser handles both a click and a drop.
fileInput.addEventListener('change', () => fileInput.files[0] && uploadFile(fileInput.files[0]));
fileInput.addEventListener('dragenter', () => form.classList.add('dragging'));
fileInput.addEventListener('dragleave', () => form.classList.remove('dragging'));
fileInput.addEventListener('drop', () => form.classList.remove('dragging'));
