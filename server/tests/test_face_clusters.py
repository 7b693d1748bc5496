from tests.support.bodies import create_cluster_write


def write_cluster(device, write):
    return device.call("POST", "/face-clusters", {"entries": [write]})["results"][0]


def test_feed_carries_the_latest_version(device):
    first = create_cluster_write()
    second = create_cluster_write(id=first["id"], baseVersion=1)

    write_cluster(device, first)
    write_cluster(device, second)

    [cluster] = device.read_feed()["faceClusters"]
    assert (cluster["version"], cluster["encClusterCipher"]) == (2, second["encClusterCipher"])


def test_replay_keeps_the_revision(device):
    write = create_cluster_write()

    assert write_cluster(device, write) == write_cluster(device, write)


def test_stale_version_gets_version_conflict(device):
    write = create_cluster_write()
    write_cluster(device, write)

    result = write_cluster(device, create_cluster_write(id=write["id"]))

    assert result["error"]["code"] == "version_conflict"
