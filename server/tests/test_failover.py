"""The main job on MinIO with two instances, one of which is killed in the middle of it."""

import json
import os
import subprocess
import sys
from collections import Counter
from contextlib import ExitStack
from hashlib import sha256

import pytest

from app.limits import MIB
from app.settings import SERVER_DIRECTORY
from tests.support.bodies import PASSWORD
from tests.support.database import create_temporary_database
from tests.support.load_balancer import run_load_balancer
from tests.support.minio import create_bucket_settings, get_environment
from tests.support.processes import run_production_server

pytestmark = pytest.mark.s3

PHOTO_COUNT = 20
KILL_AFTER_BYTES = 40 * MIB
COMMAND_TIMEOUT_SECONDS = 300


class Cluster:
    def __init__(self, instances):
        self.instances = instances
        self.byte_counts = Counter()
        self.is_kill_armed = False

    def schedule_kill(self):
        self.byte_counts.clear()
        self.is_kill_armed = True

    def observe_traffic(self, port, byte_count):
        """Kills the instance that is transferring when the traffic passes the threshold."""
        self.byte_counts[port] += byte_count
        if self.is_kill_armed and self.byte_counts.total() > KILL_AFTER_BYTES:
            self.is_kill_armed = False
            next(each for each in self.instances if each.port == port).process.kill()


def run_device(command, state_directory, *options):
    result = subprocess.run(
        [
            "npm",
            "run",
            "-s",
            "device",
            "--",
            command,
            "--state-directory",
            state_directory,
            *options,
        ],
        cwd=SERVER_DIRECTORY.parent,
        capture_output=True,
        text=True,
        timeout=COMMAND_TIMEOUT_SECONDS,
    )
    assert result.returncode == 0, result.stdout + result.stderr
    return json.loads(result.stdout.splitlines()[-1])


def create_library(directory):
    (directory / "media").mkdir(parents=True)
    for index in range(PHOTO_COUNT):
        (directory / "media" / f"IMG_{index}.jpg").write_bytes(os.urandom(MIB))
    (directory / "media" / "VID_0.mp4").write_bytes(os.urandom(80 * MIB))
    return directory


def hash_media(directory):
    return {path.name: sha256(path.read_bytes()).digest() for path in directory.glob("media/*")}


@pytest.mark.parametrize("interrupted_command", ["backup", "restore"])
def test_main_job_survives_a_killed_instance(minio_url, tmp_path, interrupted_command):
    source, target = create_library(tmp_path / "source"), tmp_path / "target"
    with ExitStack() as stack:
        database_url = stack.enter_context(create_temporary_database())
        environment = get_environment(create_bucket_settings(minio_url, database_url))
        cluster = Cluster(
            [stack.enter_context(run_production_server(environment, tmp_path)) for _ in range(2)]
        )
        for instance in cluster.instances:
            instance.wait_until_ready()
        ports = [instance.port for instance in cluster.instances]
        url = stack.enter_context(run_load_balancer(ports, cluster.observe_traffic))
        login = ["--server", url, "--email", "ada@example.com", "--password", PASSWORD]
        login += ["--passphrase", "a passphrase for tests"]

        for login_command, job_command, library in [
            ("signup", "backup", source),
            ("signin", "restore", target),
        ]:
            state_directory = tmp_path / f"{job_command}-state"
            run_device(login_command, state_directory, *login)
            if job_command == interrupted_command:
                cluster.schedule_kill()
            job = run_device(job_command, state_directory, "--library-directory", library)
            assert (job["state"], job["done"]) == ("done", PHOTO_COUNT + 1)

        assert [instance.process.poll() for instance in cluster.instances].count(None) == 1
        assert hash_media(target) == hash_media(source)
        subprocess.run(
            [sys.executable, "-m", "app.admin", "check-integrity"],
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment,
            check=True,
        )
