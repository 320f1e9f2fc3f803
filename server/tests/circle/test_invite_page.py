def test_page_offers_the_app_link_and_the_code(create_invite_link, client):
    link = create_invite_link()

    page = client.get(link["url"]).text

    assert "Anna lädt Sie in einen Pflegekreis ein" in page
    assert f'href="nahbei://invite/{link["token"]}"' in page
    assert f">{link['token']}</strong>" in page
    assert "Oma" not in page


def test_opening_the_page_does_not_accept(mailed_token, invitee_client):
    invitee_client.get(f"/invite/{mailed_token}")

    assert invitee_client.get("/profiles").json() == []


def test_page_shows_markup_in_a_name_as_text(mailed_token, owner_client, client):
    owner_client.patch("/me", json={"displayName": "<b>Anna</b>"})

    assert "&lt;b&gt;Anna&lt;/b&gt; lädt" in client.get(f"/invite/{mailed_token}").text


def test_page_of_an_expired_invite_uses_the_browser_language(mailed_token, client, clock):
    clock.advance(days=15)

    response = client.get(f"/invite/{mailed_token}", headers={"Accept-Language": "en-GB,en"})

    assert response.status_code == 410
    assert "<h1>Invite expired</h1>" in response.text


def test_page_of_an_incomplete_link_says_so(mailed_token, client):
    response = client.get(f"/invite/{mailed_token[:-3]}")

    assert response.status_code == 404
    assert "<h1>Einladung nicht gefunden</h1>" in response.text
