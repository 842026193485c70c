from datetime import timedelta

from dev.logins import DEMO_LOGINS
from dev.seed.state import SeedState
from stoopsweep.campaigns.service import join_campaign
from stoopsweep.core.context import open_context
from stoopsweep.users.schemas import UserUpdate
from stoopsweep.users.service import get_or_create_user, update_user

ACCOUNT_AGE = timedelta(weeks=14)

VOLUNTEER_NAMES = """
Aaliyah Brooks, Andrés Peña, Anika Rao, Bea Kowalski, Caleb Nwosu, Camille Dubois, Chen Wei, Dara Goldstein,
Darnell Hayes, Elena Petrova, Eli Navarro, Farah Siddiqui, Felix Oyelaran, Grace Kim, Hana Sato, Hugo Almeida,
Imani Clarke, Isaac Levin, Jamal Carter, Joan Whitaker, José Marín, Kiara Singh, Leo Santangelo, Lina Haddad,
Marcus Bell, Mei Lin, Nadia Rahman, Nico Vargas, Noor Aziz, Olive Tran, Omar Diallo, Paloma Ruiz, Priya Nair,
Quinn Murphy, Renée Baptiste, Rosa Delgado, Sasha Volkov, Simone Pierre, Tariq Mahmood, Tess O'Connell,
Uma Desai, Victor Chan, Wanda Jefferson, Xavier Soto, Yara Mansour, Yusuf Kaya, Zoë Papadakis
"""


async def seed_users(state: SeedState) -> None:
    names_by_identifier = {login.identifier: login.display_name for login in DEMO_LOGINS}
    for index, display_name in enumerate(VOLUNTEER_NAMES.split(",")):
        names_by_identifier[f"neighbor{index}@example.org"] = display_name

    state.clock.now = state.now - ACCOUNT_AGE
    async with open_context(state.runtime) as context:
        for identifier, display_name in names_by_identifier.items():
            user = await get_or_create_user(context, identifier=identifier)
            update_user(user=user, update=UserUpdate(display_name=display_name))
            await join_campaign(context, user=user, campaign_id=state.campaign.id)
            state.users.append(user)
