import pytest

from tests.support.link import create_link

PAGE = "<!doctype html><title>Copal</title>"


@pytest.fixture(autouse=True)
def viewer_directory(server, tmp_path, monkeypatch):
    directory = tmp_path / "dist"
    (directory / "assets").mkdir(parents=True)
    (directory / "index.html").write_text(PAGE)
    (directory / "downloadWorker.js").write_text("")
    (directory / "assets" / "index-a1.js").write_text("")
    monkeypatch.setattr(server.context.settings, "share_viewer_directory", directory)


def test_page_has_a_strict_policy(client, device):
    response = client.get(create_link(device).path)

    assert (response.status_code, response.text) == (200, PAGE)
    assert "default-src 'none'" in response.headers["Content-Security-Policy"]
    assert response.headers["Referrer-Policy"] == "no-referrer"


def test_loading_the_page_counts_no_view(client, device):
    link = create_link(device, maxViews=1)

    for method in ["GET"] * 5 + ["HEAD"]:
        assert client.request(method, link.path).status_code == 200

    assert link.request_view().is_success


def test_unavailable_links_look_alike(server, client, device):
    expired = create_link(device, expiresInDays=1)
    revoked = create_link(device)
    exhausted = create_link(device, maxViews=1)
    device.call("DELETE", f"/shares/{revoked.id}")
    server.advance_clock(days=2)
    exhausted.get_grant()
    paths = [expired.path, revoked.path, exhausted.path, "/s/" + "a" * 43, "/s/%00"]

    responses = [client.get(path) for path in paths]

    assert {(response.status_code, response.text) for response in responses} == {(410, PAGE)}


@pytest.mark.parametrize("path", ["/s/assets/index-a1.js", "/s/downloadWorker.js"])
def test_serves_scripts(client, path):
    assert "javascript" in client.get(path).headers["Content-Type"]


@pytest.mark.parametrize("name", ["%2e%2e", "..%2findex.html", "%00", "absent.js"])
def test_serves_only_files_of_the_assets_directory(client, name):
    assert client.get(f"/s/assets/{name}").status_code == 404
