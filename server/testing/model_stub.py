"""A chat-completions endpoint whose reply each test sets."""

import json
import select
import threading
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


class ModelStub(ThreadingHTTPServer):
    request_queue_size = 128

    def __init__(self):
        super().__init__(("127.0.0.1", 0), ModelHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/v1"
        self.requests = []
        self.disconnect_count = 0
        # While cleared, requests wait for their reply.
        self.may_reply = threading.Event()
        self.may_reply.set()
        self.set_output("Hola, ¿qué tal?", input_language="en", output_language="es")

    def set_output(self, output, input_language=None, output_language=None):
        self.set_content(build_content(output, input_language, output_language))

    def set_content(self, content, finish_reason="stop", refusal=None):
        message = {"role": "assistant", "content": content, "refusal": refusal}
        self.set_response(200, {"choices": [{"message": message, "finish_reason": finish_reason}]})

    def set_response(self, status, body):
        self.status = status
        self.body = json.dumps(body).encode()


def build_content(output, input_language=None, output_language=None):
    return json.dumps(
        {"inputLanguage": input_language, "output": output, "outputLanguage": output_language}
    )


class ModelHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append({"path": self.path, "headers": self.headers, "body": body})
        while not self.server.may_reply.wait(0.01):
            is_closed, _, _ = select.select([self.connection], [], [], 0)
            if is_closed:
                self.server.disconnect_count += 1
                return
        self.send_response(self.server.status)
        self.send_header("Content-Length", str(len(self.server.body)))
        self.end_headers()
        self.wfile.write(self.server.body)

    def log_message(self, format, *args):
        pass
